import { groupBy, sortBy } from '@pheri/domain/common/lists.js';
import { getSchemeStatus } from '@pheri/domain/pricing/schemeStatus.js';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../components/ActionBar.js';
import { AppButton } from '../../components/AppButton.js';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ListRow } from '../../components/ListRow.js';
import { PendingBadge } from '../../components/PendingBadge.js';
import { RecordList } from '../../components/RecordList.js';
import { SearchField } from '../../components/SearchField.js';
import { StackScreen } from '../../components/StackScreen.js';
import { StatusBadge } from '../../components/StatusBadge.js';
import { useRecords, useTable } from '../../hooks/storeHooks.js';
import { useSearch } from '../../hooks/useSearch.js';
import { useToday } from '../../hooks/useToday.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { describeScheme, describeSchemePeriod } from '../../locales/pricingTexts.js';

const STATUSES = ['running', 'upcoming', 'ended'];
const getSearchText = (scheme) => scheme.productName;

/** Returns every scheme with its `productName` and `status`, the latest to start first. */
function useSchemeRows() {
  const schemes = useRecords('scheme');
  const productTable = useTable('product');
  const today = useToday();
  return useMemo(() => {
    const rows = schemes.map((scheme) => ({
      ...scheme,
      productName: productTable.getRecord(scheme.productId)?.name ?? '',
      status: getSchemeStatus(scheme, today),
    }));
    return sortBy(rows, (row) => row.startDate).reverse();
  }, [schemes, productTable, today]);
}

function SchemeRow({ scheme }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  if (scheme.status === 'ended') {
    return (
      <ListRow
        title={scheme.productName}
        subtitle={joinDetails(describeScheme(t, scheme), describeSchemePeriod(t, scheme))}
        trailing={
          <AppButton
            label={t('pricing.schemes.repeat')}
            onPress={() => navigate('SchemeForm', { sourceSchemeId: scheme.id })}
          />
        }
      />
    );
  }
  return (
    <ListRow
      title={scheme.productName}
      subtitle={describeSchemePeriod(t, scheme)}
      trailing={
        <>
          <StatusBadge
            label={describeScheme(t, scheme)}
            tone={scheme.status === 'running' ? 'success' : 'brand'}
          />
          <PendingBadge recordId={scheme.id} />
        </>
      }
      onPress={() => navigate('SchemeEnd', { schemeId: scheme.id })}
    />
  );
}

export default function SchemesScreen({ navigation }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState('running');
  const [query, setQuery] = useState('');
  const schemes = useSchemeRows();
  const matchesByStatus = groupBy(
    useSearch(schemes, getSearchText, query),
    (scheme) => scheme.status,
  );
  const options = STATUSES.map((value) => ({
    value,
    label: t(`pricing.schemes.statuses.${value}`, {
      count: matchesByStatus.get(value)?.length ?? 0,
    }),
  }));

  return (
    <StackScreen title={t('pricing.schemes.title')}>
      <RecordList
        records={matchesByStatus.get(status) ?? []}
        renderRow={(scheme) => <SchemeRow scheme={scheme} />}
        header={
          schemes.length > 0 && (
            <>
              <SearchField placeholder={t('products.search')} value={query} onChange={setQuery} />
              <ChoiceChips options={options} value={status} onChange={setStatus} />
            </>
          )
        }
        empty={
          <EmptyState
            icon="gift-outline"
            title={query ? t('common.noMatches') : t(`pricing.schemes.empty.${status}`)}
            message={!query && t('pricing.schemes.emptyHint')}
          />
        }
      />
      <ActionBar>
        <AppButton
          fills
          mode="filled"
          icon="plus"
          label={t('pricing.schemes.new')}
          onPress={() => navigation.navigate('SchemeForm')}
        />
      </ActionBar>
    </StackScreen>
  );
}
