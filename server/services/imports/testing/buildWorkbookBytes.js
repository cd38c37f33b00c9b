import ExcelJS from 'exceljs';

/** Returns an .xlsx file of `rows`, after `editSheet(sheet)`. A cell may be `[value, numFmt]`. */
export async function buildWorkbookBytes(rows, editSheet) {
  const workbook = new ExcelJS.Workbook();
  const sheet = workbook.addWorksheet('List');
  rows.forEach((cells, rowIndex) => {
    cells.forEach((cell, columnIndex) => {
      const [value, numFmt] = [cell].flat();
      Object.assign(sheet.getCell(rowIndex + 1, columnIndex + 1), { value, numFmt });
    });
  });
  editSheet?.(sheet);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}
