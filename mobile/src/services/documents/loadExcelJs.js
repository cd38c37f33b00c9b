/**
 * Returns ExcelJS, which is evaluated at the first call so that it does not delay startup. This is
 * the build without polyfills: the default entry replaces the global `Promise`.
 */
export function loadExcelJs() {
  return require('exceljs/dist/exceljs.bare.min.js');
}
