import { RETURN_CONDITIONS } from '@pheri/domain/creditNotes/returnEntries.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/theme.js';
import { AppText } from './AppText.js';
import { Column, Row } from './Flex.js';
import { QuantityStepper } from './QuantityStepper.js';
import { SegmentedControl } from './SegmentedControl.js';

/** Edits how many pieces of a product come back, and their condition. Calls `onChange(changes)`. */
export function ReturnEntryFields({ name, caption, unit, maxQty, entry, onChange, children }) {
  const { t } = useTranslation();
  const conditionOptions = RETURN_CONDITIONS.map((value) => ({
    value,
    label: t(`returns.conditions.${value}`),
  }));

  return (
    <Column gap={SPACING.small} style={styles.row}>
      <Row>
        <Column fills gap={2}>
          <AppText variant="strong">{name}</AppText>
          <AppText variant="caption" tone="muted">
            {caption}
          </AppText>
        </Column>
        <QuantityStepper
          label={name}
          unit={unit}
          value={entry.qty}
          max={maxQty}
          onChange={(qty) => onChange({ qty })}
        />
      </Row>
      {entry.qty > 0 && (
        <>
          <SegmentedControl
            options={conditionOptions}
            value={entry.condition}
            onChange={(condition) => onChange({ condition })}
          />
          <Row>
            <AppText variant="caption" tone="muted" style={styles.hint}>
              {t(`returns.conditionHints.${entry.condition}`)}
            </AppText>
            {entry.condition === 'mixed' && (
              <QuantityStepper
                label={t('returns.damagedQty', { name })}
                unit={unit}
                value={Math.min(entry.damagedQty, entry.qty)}
                max={entry.qty}
                onChange={(damagedQty) => onChange({ damagedQty })}
              />
            )}
          </Row>
          {children}
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 10 },
  hint: { flex: 1 },
});
