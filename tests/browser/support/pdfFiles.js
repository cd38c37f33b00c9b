import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const MAX_OUTPUT_BYTES = 100 * 1024 * 1024;

async function pipeThroughCommand(input, command, commandArguments) {
  const options = { encoding: 'buffer', maxBuffer: MAX_OUTPUT_BYTES };
  const execution = promisify(execFile)(command, commandArguments, options);
  execution.child.stdin.end(input);
  return (await execution).stdout;
}

/**
 * Returns the bytes of the PDF that Chromium prints for `page`, the argument of `share.sharePdf`.
 * Playwright runs in a child process, since it cannot load in Jest's React Native environment.
 */
export function printPdf(page) {
  return pipeThroughCommand(JSON.stringify(page), process.execPath, [
    'tests/browser/support/printPdf.js',
  ]);
}

/** Returns the text of each page of a PDF, with a table row on one line and single spaces. */
export async function readPdfPages(pdfBytes) {
  const text = String(await pipeThroughCommand(pdfBytes, 'pdftotext', ['-layout', '-', '-']));
  return text.replace(/ +/g, ' ').split('\f').slice(0, -1);
}
