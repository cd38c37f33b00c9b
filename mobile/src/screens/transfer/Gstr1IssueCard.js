import { isAdmin } from '@pheri/domain/users/roles.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { useCurrentUser } from '../../hooks/storeHooks.js';
import { getRecordRoute } from '../../navigation/getRecordRoute.js';

function getFixRoute(entity, id) {
  if (entity === 'product') return { name: 'ProductForm', params: { productId: id } };
  return getRecordRoute(entity, id);
}

/** One reason why a GSTR-1 would be incomplete. Each of its records opens where it is corrected. */
export function Gstr1IssueCard({ issue: { code, entity, count, records } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canAddGstin = isAdmin(useCurrentUser()) && code === 'BUSINESS_WITHOUT_GSTIN';
  const unlistedCount = entity ? count - records.length : 0;

  function openRecord({ id }) {
    const { name, params } = getFixRoute(entity, id);
    navigation.navigate(name, params);
  }

  return (
    <RowGroup>
      <ListRow
        icon="alert-outline"
        iconTone="warning"
        title={t(`transfer.gstr1.issues.${code}`, { count })}
        subtitle={t(`transfer.gstr1.fixes.${code}`)}
        onPress={
          canAddGstin
            ? () => navigation.navigate('BusinessSettings', { section: 'profile' })
            : undefined
        }
      />
      {records.map((record) => (
        <ListRow
          key={record.id}
          title={record.name ?? t('transfer.gstr1.unnamedEntry')}
          subtitle={record.date && t('format.date', { value: record.date })}
          onPress={() => openRecord(record)}
        />
      ))}
      {unlistedCount > 0 && (
        <ListRow titleTone="muted" title={t('transfer.gstr1.unlisted', { unlistedCount })} />
      )}
    </RowGroup>
  );
}
