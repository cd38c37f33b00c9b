import { createStockReceiptSchema } from '@pheri/domain/stock/stockSchemas.js';
import { useTranslation } from 'react-i18next';
import { BoundField } from '../../components/form/BoundField.js';
import { FormSheet } from '../../components/form/FormSheet.js';
import { Panel } from '../../components/Panel.js';
import { SummaryLine } from '../../components/SummaryLine.js';
import { SPACING } from '../../constants/theme.js';
import { useTable } from '../../hooks/storeHooks.js';
import { describeStockChange } from '../../locales/describeStockChange.js';

export const receiptNoteSchema = createStockReceiptSchema.pick({ note: true });

/** Lists the `lines` of a stock receipt for a last check, and takes its note. */
export function ReceiptConfirmationSheet({ lines, ...sheetProps }) {
  const { t } = useTranslation();
  const productTable = useTable('product');

  function renderLine({ productId, qty }) {
    const product = productTable.getRecord(productId);
    return (
      <SummaryLine
        key={productId}
        label={product.name}
        value={describeStockChange(t, product, qty)}
      />
    );
  }

  return (
    <FormSheet
      keepsInputOnClose
      title={t('stock.receipt.confirmTitle', { count: lines.length })}
      submitLabel={t('stock.receipt.confirm')}
      {...sheetProps}
    >
      <BoundField name="note" label={t('common.optional', { label: t('stock.receipt.note') })} />
      <Panel isTinted gap={SPACING.small}>
        {lines.map(renderLine)}
      </Panel>
    </FormSheet>
  );
}
