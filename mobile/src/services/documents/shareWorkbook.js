export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Opens the share sheet for an ExcelJS `workbook`. `fileName` includes '.xlsx'. */
export async function shareWorkbook({ share }, workbook, fileName) {
  const bytes = new Uint8Array(await workbook.xlsx.writeBuffer());
  await share.shareBytes({ bytes, fileName, mimeType: XLSX_MIME_TYPE });
}
