import { hasReturnableGoods } from '@pheri/domain/sales/getSaleActions.js';
import { canManage } from '@pheri/domain/users/roles.js';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState.js';
import { EntryRow } from '../../components/EntryRow.js';
import { ListRow } from '../../components/ListRow.js';
import { RecordList } from '../../components/RecordList.js';
import { OlderRecordsFooter } from '../../components/RemoteStatus.js';
import { RowGroup } from '../../components/RowGroup.js';
import { SearchField } from '../../components/SearchField.js';
import { StackScreen } from '../../components/StackScreen.js';
import { useCurrentUser, useRecord } from '../../hooks/storeHooks.js';
import { useSaleHistory } from '../../hooks/useSaleHistory.js';
import { useSearch } from '../../hooks/useSearch.js';
import { joinDetails } from '../../locales/joinDetails.js';

const SHOWN_PRODUCT_COUNT = 2;

const listProductNames = (sale) => [...new Set(sale.lines.map((line) => line.productName))];
// A shopkeeper hands back a product, and seldom knows its bill.
const getSearchText = (sale) => `${sale.invoiceNo} ${listProductNames(sale).join(' ')}`;

function describeBill(t, sale) {
  const names = listProductNames(sale);
  const otherCount = names.length - SHOWN_PRODUCT_COUNT;
  return joinDetails(
    t('format.date', { value: sale.date }),
    names.slice(0, SHOWN_PRODUCT_COUNT).join(', '),
    otherCount > 0 && t('returns.otherProducts', { otherCount }),
  );
}

/** Lists the bills of a customer that still have goods to return. */
export function ReturnBillChooser({ customerId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = canManage(useCurrentUser());
  const customer = useRecord('customer', customerId);
  const [query, setQuery] = useState('');
  const filters = useMemo(() => ({ customerId }), [customerId]);
  const { sales, olderQuery } = useSaleHistory(filters);
  const returnableSales = useMemo(() => sales.filter(hasReturnableGoods), [sales]);
  const matches = useSearch(returnableSales, getSearchText, query);

  const renderRow = (sale) => (
    <EntryRow
      entity="sale"
      record={sale}
      icon={null}
      subtitle={describeBill(t, sale)}
      onPress={() => navigation.push('NewReturn', { saleId: sale.id })}
    />
  );

  return (
    <StackScreen title={t('returns.chooseBill')} subtitle={customer?.name}>
      <RecordList
        records={matches}
        renderRow={renderRow}
        header={
          <>
            <SearchField placeholder={t('returns.searchBills')} value={query} onChange={setQuery} />
            {isManager && (
              <RowGroup>
                <ListRow
                  icon="receipt-text-remove-outline"
                  title={t('returns.withoutBill')}
                  subtitle={t('returns.withoutBillHint')}
                  onPress={() => navigation.push('NewReturn', { customerId, isUninvoiced: true })}
                />
              </RowGroup>
            )}
          </>
        }
        empty={
          olderQuery.isFetching ? null : (
            <EmptyState
              icon="keyboard-return"
              title={query ? t('common.noMatches') : t('returns.noBills')}
            />
          )
        }
        footer={<OlderRecordsFooter query={olderQuery} />}
      />
    </StackScreen>
  );
}
