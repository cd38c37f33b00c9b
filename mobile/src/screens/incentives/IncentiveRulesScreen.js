import { sortBy } from '@pheri/domain/common/lists.js';
import { isAdmin } from '@pheri/domain/users/roles.js';
import { useTranslation } from 'react-i18next';
import { AppIcon } from '../../components/AppIcon.js';
import { AppText } from '../../components/AppText.js';
import { IconAction } from '../../components/IconAction.js';
import { ListRow } from '../../components/ListRow.js';
import { PendingBadge } from '../../components/PendingBadge.js';
import { RecordList } from '../../components/RecordList.js';
import { StackScreen } from '../../components/StackScreen.js';
import { useCurrentUser, useRecords } from '../../hooks/storeHooks.js';
import { describeRate, describeTarget } from './incentiveTexts.js';
import { NoRules } from './NoRules.js';

const BASIS_ICONS = { sales: 'receipt-text-outline', collections: 'cash' };

export default function IncentiveRulesScreen({ navigation }) {
  const { t } = useTranslation();
  const canEdit = isAdmin(useCurrentUser());
  const rules = sortBy(useRecords('incentiveRule'), (rule) => rule.minTargetPaise);
  const openForm = (ruleId) => navigation.navigate('IncentiveRuleForm', { ruleId });

  const renderRow = (rule) => (
    <ListRow
      icon={BASIS_ICONS[rule.basis]}
      title={describeRate(t, rule)}
      subtitle={describeTarget(t, rule)}
      trailing={
        <PendingBadge recordId={rule.id}>
          {canEdit && <AppIcon name="chevron-right" />}
        </PendingBadge>
      }
      onPress={canEdit ? () => openForm(rule.id) : undefined}
    />
  );

  return (
    <StackScreen
      title={t('incentives.rules.title')}
      actions={
        canEdit && (
          <IconAction icon="plus" label={t('incentives.rules.new')} onPress={() => openForm()} />
        )
      }
    >
      <RecordList
        records={rules}
        renderRow={renderRow}
        footer={
          rules.length > 0 && (
            <AppText variant="caption" tone="muted">
              {t('incentives.rules.hint')}
            </AppText>
          )
        }
        empty={<NoRules />}
      />
    </StackScreen>
  );
}
