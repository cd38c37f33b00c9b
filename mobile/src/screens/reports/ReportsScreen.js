import { canManage } from '@pheri/domain/users/roles.js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { FilterAction } from '../../components/FilterAction.js';
import { TabScreen } from '../../components/TabScreen.js';
import { SPACING, TOUCH_TARGET } from '../../constants/theme.js';
import { useCurrentUser } from '../../hooks/storeHooks.js';
import { useToday } from '../../hooks/useToday.js';
import { describeRange } from '../../locales/describeRange.js';
import { ActiveFilterNotice } from './ActiveFilterNotice.js';
import { RangeChips, usePeriodRange } from './RangeChips.js';
import { ReportBody } from './ReportBody.js';

const TYPES = [
  'daily-sales',
  'collections',
  'employee-performance',
  'route-performance',
  'outstanding',
  'product-sales',
];

function parseParams({ type = 'daily-sales', from, to, routeId, employeeId } = {}) {
  return { type, period: { from, to }, routeId, employeeId };
}

export default function ReportsScreen({ route: { params }, navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const today = useToday();
  const [selection, setSelection] = useState(() => parseParams(params));
  const updateSelection = (changes) => setSelection({ ...selection, ...changes });

  // Marking the parameters lets the same link apply again after the user has chosen otherwise.
  useEffect(() => {
    if (!params || params.isApplied) return;
    setSelection(parseParams(params));
    navigation.setParams({ isApplied: true });
  }, [params, navigation]);

  const { type, period, routeId } = selection;
  const employeeId = canManage(user) ? selection.employeeId : undefined;
  const filter = { ...usePeriodRange(period), routeId, employeeId };
  const hasRange = type !== 'outstanding';
  const typeOptions = TYPES.map((value) => {
    const isOwnPerformance = value === 'employee-performance' && !canManage(user);
    return { value, label: t(`reports.chips.${isOwnPerformance ? 'ownPerformance' : value}`) };
  });

  return (
    <TabScreen
      title={t('common.tabs.Reports')}
      subtitle={hasRange ? describeRange(t, filter) : t('reports.range.asOn', { date: today })}
      actions={
        <FilterAction
          title={t('reports.filters.title')}
          tone="onBrand"
          filter={filter}
          onChange={updateSelection}
        />
      }
      headerContent={
        <View style={styles.headerContent}>
          {hasRange ? (
            <RangeChips
              isOnBrand
              period={period}
              onChange={(newPeriod) => updateSelection({ period: newPeriod })}
            />
          ) : (
            <AppText variant="caption" tone="onBrand">
              {t('reports.range.notUsed')}
            </AppText>
          )}
        </View>
      }
    >
      <ReportBody type={type} filter={filter}>
        <ChoiceChips
          options={typeOptions}
          value={type}
          onChange={(newType) => updateSelection({ type: newType })}
        />
        <ActiveFilterNotice filter={filter} onChange={updateSelection} />
      </ReportBody>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  headerContent: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingTop: SPACING.small },
});
