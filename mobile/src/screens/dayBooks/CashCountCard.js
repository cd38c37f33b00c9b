import { formatShortMoney } from '@pheri/domain/common/money.js';
import { NOTE_DENOMINATIONS_PAISE } from '@pheri/domain/dayBooks/closingAmounts.js';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { Column, Row } from '../../components/Flex.js';
import { BoundField } from '../../components/form/BoundField.js';
import { FieldGroupCard } from '../../components/form/FieldGroupCard.js';
import { AmountField } from '../../components/form/NumberFields.js';
import { QuantityStepper } from '../../components/QuantityStepper.js';

const MAX_NOTE_COUNT = 99_999;

function NoteCountField({ denominationPaise, value, onChange }) {
  const { t } = useTranslation();
  const label = t('dayBooks.close.denomination', { amountPaise: denominationPaise });
  return (
    <Row>
      <Column fills gap={2}>
        <AppText variant="strong">{label}</AppText>
        <AppText variant="caption" tone="muted">
          {formatShortMoney(value * denominationPaise)}
        </AppText>
      </Column>
      <QuantityStepper label={label} value={value} max={MAX_NOTE_COUNT} onChange={onChange} />
    </Row>
  );
}

/** Edits `noteCounts` and `coinsPaise` of the enclosing form. */
export function CashCountCard({ title }) {
  const { t } = useTranslation();
  return (
    <FieldGroupCard title={title}>
      {NOTE_DENOMINATIONS_PAISE.map((denominationPaise, index) => (
        <BoundField
          key={denominationPaise}
          name={`noteCounts.${index}`}
          as={NoteCountField}
          denominationPaise={denominationPaise}
        />
      ))}
      <BoundField
        name="coinsPaise"
        as={AmountField}
        emptyValue={0}
        label={t('dayBooks.close.coins')}
      />
    </FieldGroupCard>
  );
}
