import { priceReturn } from '@pheri/domain/creditNotes/priceReturn.js';
import {
  buildReturnEntries,
  changeReturnEntry,
  limitToReturnable,
  splitReturnEntry,
} from '@pheri/domain/creditNotes/returnEntries.js';
import { hasReturnableGoods } from '@pheri/domain/sales/getSaleActions.js';
import { getReturnableQty } from '@pheri/domain/sales/saleQuantities.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.js';
import { MissingDocument } from '../../components/MissingDocument.js';
import { RecordList } from '../../components/RecordList.js';
import { ReturnEntryFields } from '../../components/ReturnEntryFields.js';
import { SearchField } from '../../components/SearchField.js';
import { StackScreen } from '../../components/StackScreen.js';
import { useRecordOrFetch } from '../../hooks/remoteHooks.js';
import { describeLineQty } from '../../locales/invoiceTexts.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { createSearch } from '../../services/createSearch.js';
import { ReturnFormFrame } from './ReturnFormFrame.js';

const MIN_SEARCHABLE_LINE_COUNT = 7;

function ReturnableLines({ sale, resentPayload }) {
  const { t } = useTranslation();
  const [initialEntries] = useState(() => buildReturnEntries(sale, resentPayload?.lines));
  const [typedEntries, setTypedEntries] = useState(initialEntries);
  const [query, setQuery] = useState('');
  const entries = limitToReturnable(typedEntries, sale);
  const lines = entries.flatMap(splitReturnEntry);
  const searchEntries = createSearch(entries, ({ lineIndex }) => sale.lines[lineIndex].productName);

  function updateEntry(lineIndex, changes) {
    setTypedEntries((previous) => changeReturnEntry(previous, lineIndex, changes));
  }

  function renderRow(entry) {
    const line = sale.lines[entry.lineIndex];
    const maxQty = getReturnableQty(line);
    const caption = joinDetails(
      t('returns.upTo', { quantity: `${maxQty} ${line.unit}` }),
      line.isCase && t('returns.billedAs', { quantity: describeLineQty(t, line) }),
    );
    return (
      <ReturnEntryFields
        name={line.productName}
        caption={caption}
        unit={line.unit}
        maxQty={maxQty}
        entry={entry}
        onChange={(changes) => updateEntry(entry.lineIndex, changes)}
      />
    );
  }

  return (
    <ReturnFormFrame
      subtitle={joinDetails(sale.customerName, sale.invoiceNo)}
      fields={{ saleId: sale.id, lines }}
      totalPaise={priceReturn(sale, lines).totals.totalPaise}
      isDirty={typedEntries !== initialEntries && lines.length > 0}
      resentPayload={resentPayload}
    >
      <RecordList
        records={searchEntries(query)}
        getKey={(entry) => String(entry.lineIndex)}
        renderRow={renderRow}
        header={
          sale.lines.length >= MIN_SEARCHABLE_LINE_COUNT && (
            <SearchField placeholder={t('products.search')} value={query} onChange={setQuery} />
          )
        }
        empty={<EmptyState icon="magnify" title={t('common.noMatches')} />}
      />
    </ReturnFormFrame>
  );
}

export function InvoicedReturnForm({ saleId, resentPayload }) {
  const { t } = useTranslation();
  const { record: sale, query } = useRecordOrFetch('sale', saleId);
  if (!sale) return <MissingDocument title={t('returns.title')} recordId={saleId} query={query} />;
  if (hasReturnableGoods(sale)) {
    return <ReturnableLines sale={sale} resentPayload={resentPayload} />;
  }

  return (
    <StackScreen title={t('returns.title')} subtitle={sale.invoiceNo}>
      <EmptyState
        icon="keyboard-return"
        title={t('returns.nothingToReturn')}
        message={t('returns.nothingToReturnHint')}
      />
    </StackScreen>
  );
}
