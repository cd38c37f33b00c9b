import { parseArgs } from 'node:util';

/** Returns `defaults` with each `--name value` of the command line, a positive integer, applied. */
export function parseIntegerOptions(defaults) {
  const options = Object.fromEntries(
    Object.keys(defaults).map((name) => [name, { type: 'string' }]),
  );
  const values = { ...defaults };
  for (const [name, text] of Object.entries(parseArgs({ options }).values)) {
    if (!/^[1-9]\d*$/.test(text)) throw new Error(`--${name} "${text}" is not a positive integer`);
    values[name] = Number(text);
  }
  return values;
}
