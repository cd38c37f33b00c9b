import { FILE_ERROR_MESSAGES } from '@pheri/domain/imports/createFileError.js';
import { IMPORT_FIELDS } from '@pheri/domain/imports/importFields.js';
import { ROW_ERROR_MESSAGES } from '@pheri/domain/imports/rowErrors.js';
import { i18n } from '../../locales/i18n.js';
import { describeImportError } from './importTexts.js';

test.each([
  ['fields', { ...IMPORT_FIELDS.products, ...IMPORT_FIELDS.customers }],
  ['rowErrors', ROW_ERROR_MESSAGES],
  ['fileErrors', FILE_ERROR_MESSAGES],
])('all %s have a text', (group, definitions) => {
  const missingKeys = Object.keys(definitions).filter(
    (key) => !i18n.exists(`transfer.${group}.${key}`),
  );

  expect(missingKeys).toEqual([]);
});

test('an error that is not about the file gets its usual sentence', () => {
  expect(describeImportError(i18n.t, { code: 'NETWORK' })).toMatch(/^No connection/);
});
