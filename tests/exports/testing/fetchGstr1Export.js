import ExcelJS from 'exceljs';

const HEADER_ROW_NUMBER = 4;

export function readHeaders(sheet) {
  return sheet.getRow(HEADER_ROW_NUMBER).values.slice(1);
}

function readDataRows(sheet) {
  const headers = readHeaders(sheet);
  const rows = sheet.getRows(HEADER_ROW_NUMBER + 1, sheet.rowCount - HEADER_ROW_NUMBER) ?? [];
  return rows.map((row) =>
    Object.fromEntries(headers.map((header, index) => [header, row.getCell(index + 1).value])),
  );
}

export async function fetchGstr1Workbook(client, month) {
  const request = client.agent.get('/exports/gstr1').query({ month });
  const response = await request.responseType('blob').expect(200);
  return new ExcelJS.Workbook().xlsx.load(response.body);
}

/** Returns each sheet's data rows by sheet name. A row is an object keyed by column header. */
export async function fetchGstr1Export(client, month) {
  const { worksheets } = await fetchGstr1Workbook(client, month);
  return Object.fromEntries(worksheets.map((sheet) => [sheet.name, readDataRows(sheet)]));
}
