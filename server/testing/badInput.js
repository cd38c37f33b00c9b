import { randomUUID } from 'node:crypto';
import fc from 'fast-check';

const BOUNDARY_VALUES = [
  ...[null, true, [], {}, [null], [[]], [{}], { length: 1 }, { toString: 1 }],
  ...[0, -1, 0.5, 1, 10_000, 1_000_000, 2 ** 31, 1e11, 1e11 + 1, 2 ** 53, 1e308, -1e308, 5e-324],
  ...['', ' ', '\u0000', '\ud83d', '🙏', "'", '?', '%', '\\', 'constructor', 'İ', '-------|1'],
  ...['🙏'.repeat(100), '🙏'.repeat(200), '🙏'.repeat(2000), 'x'.repeat(201), 'x'.repeat(70_000)],
  ...['0000-00-00', '2027-02-30', '2000-01-01', '2099-12-31', '9999-12-31', '2027-13', '2099-12'],
  ...['0000-01-01T00:00:00+05:30', '9999-12-31T23:59:59-23:59', '1970-01-01T00:00:00Z'],
  { ['k'.repeat(70_000)]: 1 },
  '00000000-0000-0000-0000-000000000000',
];

/** Any JSON value, and most often one at or past a limit. */
export const badValueArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...BOUNDARY_VALUES) },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }) },
);

/** A change for `applyMutation`. */
export const mutationArbitrary = fc.record({
  kind: fc.constantFrom('replace', 'replace', 'replace', 'remove', 'add'),
  fieldIndex: fc.noBias(fc.nat()),
  value: fc.noBias(badValueArbitrary),
});

function listFields(parent) {
  if (parent === null || typeof parent !== 'object') return [];
  return Object.keys(parent).flatMap((key) => [{ parent, key }, ...listFields(parent[key])]);
}

/** Returns a copy of `input` with one field, at any depth, replaced, removed or given a sibling. */
export function applyMutation(input, { kind, fieldIndex, value }) {
  const root = structuredClone({ input });
  const fields = listFields(root);
  const { parent, key } = fields[fieldIndex % fields.length];
  if (kind === 'remove') delete parent[key];
  else parent[kind === 'add' ? 'extraField' : key] = value;
  return root.input;
}

/** Returns a new item like `item` with a mutated payload. One that creates a record gets a new id. */
export function mutateItem(item, mutation) {
  const isCreation = item.op === 'create' && item.payload.id;
  const payload = isCreation ? { ...item.payload, id: randomUUID() } : item.payload;
  return { ...item, clientId: randomUUID(), payload: applyMutation(payload, mutation) };
}
