const UNIT_ABBREVIATIONS = new Map([
  ['pc', 'pcs'],
  ['piece', 'pcs'],
  ['pieces', 'pcs'],
  ['no', 'nos'],
  ['numbers', 'nos'],
  ['kgs', 'kg'],
  ['kilograms', 'kg'],
  ['boxes', 'box'],
]);

/** Returns the key under which names and SKUs match: letter case and spacing do not count. */
export function toMatchKey(text) {
  return text.normalize().toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Returns the key under which headers and state names match: only letters and digits count. */
export function toLabelKey(text) {
  return toMatchKey(text)
    .replace(/\b(and|(in )?(rs|inr))\b/g, '')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

export function normalizeUnit(text) {
  const unit = toMatchKey(text).replace(/(?<=\p{L})\.$/u, '');
  return UNIT_ABBREVIATIONS.get(unit) ?? unit;
}
