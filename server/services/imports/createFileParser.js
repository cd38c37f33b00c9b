import { fork } from 'node:child_process';
import { RuleError } from '@pheri/domain/common/RuleError.js';
import { createFileError } from '@pheri/domain/imports/createFileError.js';
import { Semaphore, withTimeout } from 'async-mutex';

const PARSER_URL = new URL('./parserProcess.js', import.meta.url);

function runParserProcess(request) {
  const { maxImportHeapMb, importParseTimeoutMs } = request.limits;
  return new Promise((resolve, reject) => {
    const child = fork(PARSER_URL, {
      execArgv: [`--max-old-space-size=${maxImportHeapMb}`],
      env: {},
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
      timeout: importParseTimeoutMs,
    });
    child.on('message', ({ result, refusal }) => {
      if (refusal) reject(new RuleError(refusal.code, refusal.message, refusal.details));
      else resolve(result);
      child.kill();
    });
    child.on('error', reject);
    // The timeout and the heap limit both end the process with a signal.
    child.on('exit', (exitCode, signal) => {
      if (signal) reject(createFileError('tooComplex'));
      else reject(new Error(`The parser process exited with code ${exitCode}`));
    });
    child.send(request);
  });
}

/**
 * Returns `parseFile(bytes, options)`, which resolves to the result of `parseSheets`. Each file is
 * read in its own process: a workbook takes seconds of CPU, and a small one can exhaust the heap.
 */
export function createFileParser(limits) {
  const busyError = new RuleError('RATE_LIMITED', 'Too many imports are running', {
    cause: 'busy',
    minuteCount: 1,
  });
  const semaphore = withTimeout(
    new Semaphore(limits.maxConcurrentImportCount),
    limits.importParseTimeoutMs,
    busyError,
  );
  return (bytes, options) =>
    semaphore.runExclusive(() => runParserProcess({ bytes, options, limits }));
}
