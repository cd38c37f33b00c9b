import { parseArgs } from 'node:util';
import { previewDocumentNumbers } from '@pheri/domain/business/numberingSettings.js';
import { RuleError } from '@pheri/domain/common/RuleError.js';
import { runWithDatabase } from '../config/database.js';
import { loadDatabaseUrl } from '../config/loadConfig.js';
import { renewSyncEpoch, skipDocumentNumbers } from '../services/sync/renewSyncEpoch.js';
import { createPrompt } from './createPrompt.js';
import { runCommand } from './runCommand.js';

// A restored database does not know which numbers were issued after its backup. A gap in a series
// can be explained and a reused number cannot, so the default is generous.
const DEFAULT_SKIP_COUNT = '10000';
const OPTIONS = {
  'skip-invoices': { type: 'string' },
  'skip-credit-notes': { type: 'string' },
};

async function askSkipCount(documentName) {
  if (!process.stdin.isTTY) return DEFAULT_SKIP_COUNT;
  const { readAnswer, closePrompt } = createPrompt();
  const answer = await readAnswer(
    `At most how many ${documentName} did a business issue after the backup? [${DEFAULT_SKIP_COUNT}] `,
  );
  closePrompt();
  return answer?.trim() || DEFAULT_SKIP_COUNT;
}

async function readSkipCount(values, optionName, documentName) {
  const text = values[optionName] ?? (await askSkipCount(documentName));
  if (!/^\d{1,8}$/.test(text)) {
    throw new Error(`--${optionName} "${text}" is not an integer from 0 to 99999999.`);
  }
  return Number(text);
}

function describeNumbers(business) {
  const { invoiceNo, creditNoteNo } = previewDocumentNumbers(business);
  return `${invoiceNo} and ${creditNoteNo}`;
}

/** A business whose numbers would become too long is reported, and does not stop the others. */
async function raiseNumbers(database, { id, name }, skipCounts) {
  try {
    const { previous, current } = await skipDocumentNumbers(database, id, skipCounts);
    console.log(`${name}: next ${describeNumbers(current)} (were ${describeNumbers(previous)}).`);
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    console.error(`${name}: numbers NOT raised (${error.message}). Shorten its invoicePrefix.`);
    process.exitCode = 1;
  }
}

await runCommand(async () => {
  const databaseUrl = loadDatabaseUrl(process.env);
  const { values } = parseArgs({ options: OPTIONS });
  const skipCounts = {
    invoiceCount: await readSkipCount(values, 'skip-invoices', 'invoices'),
    creditNoteCount: await readSkipCount(values, 'skip-credit-notes', 'credit notes'),
  };

  await runWithDatabase(databaseUrl, async (database) => {
    await renewSyncEpoch(database);
    console.log('The sync epoch is renewed. Every phone reloads at its next sync.');
    for (const business of await database('businesses').select('id', 'name').orderBy('name')) {
      await raiseNumbers(database, business, skipCounts);
    }
  });
});
