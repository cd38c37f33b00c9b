import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { AppButton } from '../../components/AppButton.js';
import { AppText } from '../../components/AppText.js';
import { ListRow } from '../../components/ListRow.js';
import { Panel } from '../../components/Panel.js';
import { ProgressTrack } from '../../components/ProgressTrack.js';
import { RowGroup } from '../../components/RowGroup.js';
import { useStoreState } from '../../hooks/storeHooks.js';

const STEPS = [
  { name: 'products', icon: 'package-variant-closed', destination: ['ProductForm'] },
  { name: 'route', icon: 'map-marker-path', destination: ['RouteForm'] },
  { name: 'customers', icon: 'store-outline', destination: ['CustomerForm'] },
  { name: 'staff', icon: 'account-group-outline', destination: ['EmployeeForm'] },
  {
    name: 'office',
    icon: 'office-building-marker-outline',
    destination: ['BusinessSettings', { section: 'office' }],
  },
  { name: 'dayBook', icon: 'book-open-variant', destination: ['DayBookForm'] },
];

function selectCompletion({ tables }) {
  const hasRecords = (entity) => tables[entity].listRecords().length > 0;
  return {
    products: hasRecords('product'),
    route: hasRecords('route'),
    customers: hasRecords('customer'),
    staff: tables.user.listRecords().length > 1,
    office: tables.business.listRecords().some((business) => business.officeLat !== null),
    dayBook: hasRecords('dayBook'),
    sale: hasRecords('sale'),
  };
}

/** An admin's first steps. An owner may work alone, so the first sale ends the list too. */
export function SetupCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const completion = useStoreState(useShallow(selectCompletion));
  const doneCount = STEPS.filter(({ name }) => completion[name]).length;
  if (doneCount === STEPS.length || completion.sale) return null;

  const importKind = ['products', 'customers'].find((name) => !completion[name]);
  return (
    <>
      <Panel edge="brand" gap={10}>
        <AppText variant="title" role="heading">
          {t('home.setup.title')}
        </AppText>
        <ProgressTrack value={doneCount} total={STEPS.length} label={t('home.setup.title')} />
        <AppText variant="caption" tone="muted">
          {t('home.setup.progress', { doneCount, stepCount: STEPS.length })}
        </AppText>
        {importKind && (
          <>
            <AppText>{t('home.setup.importHint')}</AppText>
            <AppButton
              mode="filled"
              icon="file-import-outline"
              label={t(`home.setup.import.${importKind}`)}
              onPress={() => navigation.navigate('Import', { kind: importKind })}
            />
          </>
        )}
      </Panel>
      <RowGroup>
        {STEPS.map(({ name, icon, destination }) =>
          completion[name] ? (
            <ListRow
              key={name}
              icon="check"
              iconTone="success"
              title={t(`home.setup.steps.${name}`)}
              titleTone="muted"
              subtitle={t('common.done')}
            />
          ) : (
            <ListRow
              key={name}
              icon={icon}
              title={t(`home.setup.steps.${name}`)}
              subtitle={t(`home.setup.hints.${name}`)}
              onPress={() => navigation.navigate(...destination)}
            />
          ),
        )}
      </RowGroup>
    </>
  );
}
