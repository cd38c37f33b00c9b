const WARNING_CHECKS = {
  noPrice: (row) => row.pricePaise === null,
  noTaxRate: (row) => row.defaultedFields.includes('taxRateBp'),
  noUnit: (row) => row.defaultedFields.includes('unit'),
  namesake: (row) => row.hasNamesake,
};

/** Returns `{ name, rowCount }` for each thing to check among the new records of preview `rows`. */
export function listImportWarnings(rows) {
  const newRows = rows.filter((row) => row.action === 'create');
  return Object.entries(WARNING_CHECKS)
    .map(([name, isAffected]) => ({ name, rowCount: newRows.filter(isAffected).length }))
    .filter(({ rowCount }) => rowCount > 0);
}
