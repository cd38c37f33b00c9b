import { createInterface } from 'node:readline';

/**
 * Returns `readAnswer(question)`, which gives the next line of standard input, or undefined at its
 * end. With `isHidden`, a terminal does not echo what is typed. Call `closePrompt` afterwards.
 */
export function createPrompt({ isHidden = false } = {}) {
  const { stdin, stdout } = process;
  // In terminal mode readline turns the terminal's echo off, and without an `output` has none itself.
  const reader = createInterface({ input: stdin, terminal: isHidden && Boolean(stdin.isTTY) });
  // In terminal mode Ctrl+C arrives as input, not as a signal.
  reader.on('SIGINT', () => process.kill(process.pid, 'SIGINT'));
  const lines = reader[Symbol.asyncIterator]();

  async function readAnswer(question) {
    stdout.write(question);
    const { value } = await lines.next();
    if (isHidden || !stdin.isTTY) stdout.write('\n');
    return value;
  }

  return { readAnswer, closePrompt: () => reader.close() };
}
