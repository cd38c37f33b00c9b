/** Returns '8 Jan 2027', '2 Jan to 8 Jan 2027' or '28 Dec 2026 to 3 Jan 2027'. */
export function describeRange(t, { from, to }) {
  if (from === to) return t('format.date', { value: from });
  const isOneYear = from.slice(0, 4) === to.slice(0, 4);
  return isOneYear
    ? t('reports.range.withinYear', { from, to })
    : t('reports.range.acrossYears', { from, to });
}
