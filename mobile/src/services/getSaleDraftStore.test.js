import { buildTestDraft } from '@pheri/domain/testing/saleDrafts.js';
import { waitFor } from '@testing-library/react-native';
import { getSaleDraftStore } from './getSaleDraftStore.js';

const DRAFT = buildTestDraft({ looseQty: 1 });

async function openDraftStore({ sale, reviewItems = [], outbox = [], writeValue = jest.fn() }) {
  const tables = {
    sale: { getRecord: () => sale },
    reviewItem: { listRecordsBy: () => reviewItems },
  };
  const draftStore = getSaleDraftStore({
    store: { getState: () => ({ tables, outbox }) },
    userStorage: { readValue: async () => ({ customer: DRAFT }), writeValue },
  });
  await waitFor(() => expect(draftStore.getState().isLoaded).toBe(true));
  return draftStore;
}

test('loads a stored draft', async () => {
  const draftStore = await openDraftStore({});

  expect(draftStore.getDraft('customer')).toEqual(DRAFT);
});

test.each([
  ['the books', { sale: { id: DRAFT.id } }],
  ['the outbox', { outbox: [{ item: { payload: { id: DRAFT.id } } }] }],
  ['review', { reviewItems: [{ recordId: DRAFT.id }] }],
])('drops a stored draft whose sale is in %s', async (_location, state) => {
  const draftStore = await openDraftStore(state);

  expect(draftStore.getState().drafts).toEqual({});
});

test('does not store a draft without quantities', async () => {
  const writeValue = jest.fn();
  const draftStore = await openDraftStore({ writeValue });

  draftStore.putDraft('otherCustomer', buildTestDraft({ looseQty: 0 }));

  await waitFor(() => expect(writeValue).toHaveBeenCalledWith('saleDrafts', { customer: DRAFT }));
});

test('reports a failed write and keeps the draft in memory', async () => {
  const draftStore = await openDraftStore({
    writeValue: jest.fn().mockRejectedValue(new Error('Disk full')),
  });

  draftStore.putDraft('otherCustomer', DRAFT);

  await waitFor(() => expect(draftStore.getState().hasStorageFailed).toBe(true));
  expect(draftStore.getDraft('otherCustomer')).toBe(DRAFT);
});
