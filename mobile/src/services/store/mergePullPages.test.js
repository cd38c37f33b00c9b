import { createMemoryRepository } from '@pheri/domain/sync/createMemoryRepository.js';
import { mergePullPages } from './mergePullPages.js';

const RETENTION = {
  serverTime: '2027-03-01T06:00:00.000Z',
  historyStartDate: '2027-02-22',
  assignedRouteIds: [],
};

const buildPage = (fields) => ({
  changes: {},
  removals: {},
  cursor: 'cursor',
  reset: false,
  ...fields,
});

function mergeOverVisits(pages, visits = []) {
  const cache = createMemoryRepository();
  for (const visit of visits) cache.putRecord('visit', visit);
  return mergePullPages(pages, { cache, userId: 'user', previousStartDate: '2027-02-01' });
}

test('a removal on a later page replaces a change on an earlier one', () => {
  const pages = [
    buildPage({ changes: { route: [{ id: 'a' }] } }),
    buildPage({ removals: { route: ['a'] } }),
  ];

  expect([...mergeOverVisits(pages).changes.get('route')]).toEqual([['a', undefined]]);
});

test("pruning removes others' entries before historyStartDate and keeps the user's own", () => {
  const visits = [
    { id: 'own', employeeId: 'user', date: '2027-02-10' },
    { id: 'other', employeeId: 'colleague', date: '2027-02-10' },
  ];

  const { changes } = mergeOverVisits([buildPage(RETENTION)], visits);

  expect([...changes.get('visit').keys()]).toEqual(['other']);
});

test.each([
  { reset: false, expectedDate: '2027-02-01' },
  { reset: true, expectedDate: '2027-01-20' },
])(
  'an earlier historyStartDate with reset $reset gives $expectedDate',
  ({ reset, expectedDate }) => {
    const page = buildPage({ ...RETENTION, historyStartDate: '2027-01-20', reset });

    expect(mergeOverVisits([page]).historyStartDate).toBe(expectedDate);
  },
);

test('ignores an entity that this build does not know', () => {
  const { changes } = mergeOverVisits([buildPage({ changes: { warehouse: [{ id: 'a' }] } })]);

  expect(changes.size).toBe(0);
});
