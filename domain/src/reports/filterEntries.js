/** Returns the entries or payments that match a report's filter. */
export function filterEntries(entries, { from, to, routeId, employeeId }) {
  return entries.filter(
    (entry) =>
      entry.date >= from &&
      entry.date <= to &&
      (!routeId || entry.routeId === routeId) &&
      (!employeeId || entry.employeeId === employeeId),
  );
}
