import { sanitizeFileName } from './sanitizeFileName.js';

test.each([
  ['INV/26-27/00001.pdf', 'INV-26-27-00001.pdf'],
  ['श्री गणेश किराना.pdf', 'श्री गणेश किराना.pdf'],
  ['../../shop.pdf', 'shop.pdf'],
  ['A\\B:C*?"[D]|100%#\n.xlsx', 'A-B-C-D-100.xlsx'],
  ['🙏.pdf', 'Pheri.pdf'],
  ['receipt', 'receipt'],
])('turns %j into %j', (fileName, expected) => {
  expect(sanitizeFileName(fileName)).toBe(expected);
});

test('truncates a long name before its extension', () => {
  expect(sanitizeFileName(`${'क'.repeat(200)}.pdf`)).toBe(`${'क'.repeat(60)}.pdf`);
});
