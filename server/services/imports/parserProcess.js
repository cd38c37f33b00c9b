import { RuleError } from '@pheri/domain/common/RuleError.js';
import { parseSheets } from '@pheri/domain/imports/parseSheets.js';
import { readSheets } from './readSheets.js';

process.on('message', async ({ bytes, options, limits }) => {
  try {
    const sheets = await readSheets(bytes, options.kind, limits);
    process.send({ result: parseSheets(sheets, options, limits) });
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    const { code, message, details } = error;
    process.send({ refusal: { code, message, details } });
  }
});
