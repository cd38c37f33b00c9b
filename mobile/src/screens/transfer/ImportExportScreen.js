import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { SectionHeading } from '../../components/SectionHeading.js';
import { StackScreen } from '../../components/StackScreen.js';
import { useBusiness } from '../../hooks/storeHooks.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useListExport } from './useListExport.js';

function ImportRow({ kind, icon }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={icon}
      title={t(`transfer.${kind}.import`)}
      subtitle={t(`transfer.${kind}.importHint`)}
      onPress={() => navigation.navigate('Import', { kind })}
    />
  );
}

function ListExportRow({ kind }) {
  const { t } = useTranslation();
  const { shareList, recordCount, doneCount } = useListExport(kind);
  const { runAction } = useAsyncAction(shareList);
  const hint =
    recordCount > 0
      ? t('transfer.list.hint', { count: recordCount })
      : t('transfer.list.emptyHint');
  return (
    <ListRow
      icon="file-excel-outline"
      iconTone="success"
      title={t(`transfer.${kind}.export`)}
      subtitle={
        doneCount === null
          ? hint
          : t('reports.exportProgress', { doneCount, rowCount: recordCount })
      }
      onPress={runAction}
    />
  );
}

export default function ImportExportScreen({ navigation }) {
  const { t } = useTranslation();
  const { lockedThroughDate } = useBusiness();

  return (
    <StackScreen title={t('settings.links.ImportExport')}>
      <ScrollBody>
        <SectionHeading title={t('transfer.sections.import')} />
        <RowGroup>
          <ImportRow kind="products" icon="package-variant-closed" />
          <ImportRow kind="customers" icon="storefront-outline" />
        </RowGroup>
        <SectionHeading title={t('transfer.sections.lists')} />
        <RowGroup>
          <ListExportRow kind="products" />
          <ListExportRow kind="customers" />
        </RowGroup>
        <SectionHeading title={t('transfer.sections.accounts')} />
        <RowGroup>
          <ListRow
            icon="book-arrow-right-outline"
            iconTone="info"
            title={t('transfer.tally.title')}
            subtitle={t('transfer.tally.hint')}
            onPress={() => navigation.navigate('TallyExport')}
          />
          <ListRow
            icon="file-percent-outline"
            iconTone="info"
            title={t('transfer.gstr1.title')}
            subtitle={
              lockedThroughDate
                ? t('transfer.lock.lockedThrough', { date: lockedThroughDate })
                : t('transfer.gstr1.hint')
            }
            onPress={() => navigation.navigate('Gstr1Export')}
          />
        </RowGroup>
      </ScrollBody>
    </StackScreen>
  );
}
