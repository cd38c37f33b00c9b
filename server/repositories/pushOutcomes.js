/** Returns a Map from each of `clientIds` that was pushed before to its outcome and `version`. */
export async function readOutcomes(connection, businessId, clientIds) {
  const rows = await connection('push_outcomes')
    .select('client_id', 'version', 'outcome')
    .where('business_id', businessId)
    .whereIn('client_id', clientIds);
  return new Map(
    rows.map((row) => [row.client_id, { ...JSON.parse(row.outcome), version: row.version }]),
  );
}

/** Stores `outcomes`, a Map by clientId. An accepted review item replaces its earlier rejection. */
export async function writeOutcomes(connection, businessId, outcomes, version) {
  if (outcomes.size === 0) return;
  const rows = [...outcomes].map(([clientId, outcome]) => ({
    business_id: businessId,
    client_id: clientId,
    version,
    outcome: JSON.stringify(outcome),
  }));
  await connection('push_outcomes').insert(rows).onConflict().merge(['version', 'outcome']);
}
