import { SALE_TYPES } from '@pheri/domain/sales/saleSchemas.js';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { Column } from '../../components/Flex.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { SPACING } from '../../constants/theme.js';
import { useDraft, useDraftActions } from './draftHooks.js';

export function SaleTypeField() {
  const { t } = useTranslation();
  const { changeDraft } = useDraftActions();
  const selectedType = useDraft((draft) => draft.type);
  const options = SALE_TYPES.map((type) => ({
    value: type,
    label: t(`entries.saleTypes.${type}`),
  }));

  return (
    <Column gap={SPACING.tiny}>
      <SegmentedControl
        options={options}
        value={selectedType}
        onChange={(type) => changeDraft({ type })}
      />
      <AppText variant="caption" tone="muted">
        {t(`sales.typeHints.${selectedType}`)}
      </AppText>
    </Column>
  );
}
