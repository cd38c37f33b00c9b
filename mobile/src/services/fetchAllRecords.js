/** Returns every page of the server's records of `entity` that match `filters`. */
export async function fetchAllRecords(api, entity, filters) {
  const records = [];
  let cursor;
  do {
    const page = await api.getJson(`/records/${entity}`, { ...filters, cursor });
    records.push(...page.records);
    cursor = page.cursor;
  } while (cursor);
  return records;
}
