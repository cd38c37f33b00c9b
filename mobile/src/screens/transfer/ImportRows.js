import { useTranslation } from 'react-i18next';
import { AppIcon } from '../../components/AppIcon.js';
import { Row } from '../../components/Flex.js';
import { ListRow } from '../../components/ListRow.js';
import { StatusBadge } from '../../components/StatusBadge.js';
import { SPACING } from '../../constants/theme.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { describeChanges, describePreviewRow, describeRowError } from './importTexts.js';

const ACTION_TONES = { create: 'success', update: 'info', none: 'muted' };

/** A record as the import would leave it. */
export function PreviewRow({ kind, row }) {
  const { t } = useTranslation();
  const { value, valueTone, details } = describePreviewRow(t, kind, row);
  return (
    <ListRow
      title={row.name}
      subtitle={[details, describeChanges(t, row)].filter(Boolean).join('\n')}
      value={value}
      valueTone={valueTone}
      trailing={
        <StatusBadge label={t(`transfer.actions.${row.action}`)} tone={ACTION_TONES[row.action]} />
      }
    />
  );
}

export function ErrorRow({ rowError }) {
  const { t } = useTranslation();
  const { title, cause } = describeRowError(t, rowError);
  const badge = rowError.isRowRejected ? (
    <StatusBadge label={t('transfer.row.wholeRow')} tone="error" />
  ) : (
    <StatusBadge label={t('transfer.row.oneValue')} tone="warning" />
  );
  return <ListRow title={title} subtitle={cause} trailing={badge} />;
}

/** A column of the file, with its first values and the `field` that it fills, if any. */
export function ColumnRow({ column: { header, samples, field }, onPress }) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={header}
      subtitle={joinDetails(...samples) || t('transfer.columns.empty')}
      trailing={
        <Row gap={SPACING.tiny}>
          <StatusBadge
            label={field ? t(`transfer.fields.${field}`) : t('transfer.columns.unused')}
            tone={field ? 'success' : 'muted'}
          />
          <AppIcon name="chevron-down" />
        </Row>
      }
      onPress={onPress}
    />
  );
}
