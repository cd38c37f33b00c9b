import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../components/AppButton.js';
import { IconAction } from '../../components/IconAction.js';
import { BillTermsSheet } from './BillTermsSheet.js';

/** The header button that opens the draft's discounts and note. `isCompact` shows only its icon. */
export function BillTermsAction({ isCompact }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const buttonProps = {
    icon: 'sale-outline',
    label: t('sales.terms.title'),
    onPress: () => setIsOpen(true),
  };

  return (
    <>
      {isCompact ? (
        <IconAction tone="brand" {...buttonProps} />
      ) : (
        <AppButton mode="text" {...buttonProps} />
      )}
      {isOpen && <BillTermsSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
