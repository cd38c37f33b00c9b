import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/form/NumberFields.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';

/**
 * Edits a signed balance as an amount and a direction, since number pads have no minus key.
 * `children` show while there is a balance.
 */
export function OpeningBalanceField({ value, onChange, children, ...fieldProps }) {
  const { t } = useTranslation();
  const [sign, setSign] = useState(value < 0 ? -1 : 1);
  const options = [
    { value: 1, label: t('customers.openingDue') },
    { value: -1, label: t('customers.advance') },
  ];

  function changeAmount(amountPaise) {
    onChange(amountPaise < 0 ? NaN : sign * amountPaise);
  }

  function changeSign(newSign) {
    setSign(newSign);
    onChange(newSign * Math.abs(value));
  }

  return (
    <>
      <AmountField
        {...fieldProps}
        label={t('customers.openingBalance')}
        hint={t('customers.openingHint')}
        emptyValue={0}
        value={Math.abs(value)}
        onChange={changeAmount}
      />
      {value !== 0 && <SegmentedControl options={options} value={sign} onChange={changeSign} />}
      {value !== 0 && children}
    </>
  );
}
