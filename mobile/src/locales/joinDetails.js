/** Joins the parts of a subtitle, leaving out the empty ones: 'Station Road · 8 Jan'. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}
