import { DEFAULT_TALLY_NAMES } from '@pheri/domain/business/tallyNames.js';
import { findPresetName, getPresetRanges } from '@pheri/domain/reports/dateRanges.js';
import { isAdmin } from '@pheri/domain/users/roles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/ChoiceChips.js';
import { DateRangeSheet } from '../../components/DateRangeSheet.js';
import { FieldGroupCard } from '../../components/form/FieldGroupCard.js';
import { PressableField } from '../../components/form/PressableField.js';
import { SwitchField } from '../../components/form/SwitchField.js';
import { ListRow } from '../../components/ListRow.js';
import { Notice } from '../../components/Notice.js';
import { RowGroup } from '../../components/RowGroup.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { StackScreen } from '../../components/StackScreen.js';
import { useBusiness, useCurrentUser } from '../../hooks/storeHooks.js';
import { useToday } from '../../hooks/useToday.js';
import { describeRange } from '../../locales/describeRange.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { DownloadBar } from './DownloadBar.js';

const PRESET_NAMES = ['lastMonth', 'month', 'yesterday'];

export default function TallyExportScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const canEditNames = isAdmin(useCurrentUser());
  const names = { ...DEFAULT_TALLY_NAMES, ...useBusiness().tallyNames };
  const [range, setRange] = useState(getPresetRanges(today).lastMonth);
  const [withOpeningBalances, setWithOpeningBalances] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleRangeConfirm(newRange) {
    setIsSheetOpen(false);
    setRange(newRange);
  }

  return (
    <StackScreen title={t('transfer.tally.title')}>
      <ScrollBody>
        <FieldGroupCard
          icon="calendar-range"
          title={t('transfer.tally.contents')}
          description={t('transfer.tally.contentsHint')}
        >
          <ChoiceChips
            wraps
            options={PRESET_NAMES.map((value) => ({ value, label: t(`reports.presets.${value}`) }))}
            value={findPresetName(PRESET_NAMES, range, today)}
            onChange={(presetName) => setRange(getPresetRanges(today)[presetName])}
          />
          <PressableField
            label={t('reports.range.label')}
            icon="calendar-edit"
            text={describeRange(t, range)}
            onPress={() => setIsSheetOpen(true)}
          />
          <SwitchField
            label={t('transfer.tally.openingBalances')}
            hint={t('transfer.tally.openingBalancesHint')}
            value={withOpeningBalances}
            onChange={setWithOpeningBalances}
          />
        </FieldGroupCard>
        <RowGroup>
          <ListRow
            icon="rename-outline"
            title={t('transfer.tally.names')}
            subtitle={
              canEditNames
                ? joinDetails(
                    names.salesLedger,
                    names.cashLedger,
                    names.bankLedger,
                    names.cgstLedger,
                  )
                : t('transfer.tally.namesAdminOnly')
            }
            onPress={canEditNames ? () => navigation.navigate('TallyNames') : undefined}
          />
        </RowGroup>
        <Notice message={t('transfer.tally.advice')} />
      </ScrollBody>
      <DownloadBar
        label={t('transfer.tally.share')}
        path="/exports/tally"
        params={{ ...range, withOpeningBalances }}
        fileName={`Tally ${range.from} to ${range.to}.xml`}
        mimeType="application/xml"
      />
      {isSheetOpen && (
        <DateRangeSheet
          range={range}
          confirmLabel={t('common.done')}
          onConfirm={handleRangeConfirm}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </StackScreen>
  );
}
