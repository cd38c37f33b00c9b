import { formatMoney } from '@pheri/domain/common/money.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PartiesPanel } from '../../components/DocumentPanels.js';
import { ListRow } from '../../components/ListRow.js';
import { MissingDocument } from '../../components/MissingDocument.js';
import { RecordList } from '../../components/RecordList.js';
import { SaleStatusBadge } from '../../components/SaleStatusBadge.js';
import { StackScreen } from '../../components/StackScreen.js';
import { SPACING } from '../../constants/theme.js';
import { useRecordOrFetch } from '../../hooks/remoteHooks.js';
import {
  describeFreeGoods,
  describeLineQty,
  describeTaxRate,
  describeTradeDiscount,
} from '../../locales/invoiceTexts.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { CancelSaleSheet } from './CancelSaleSheet.js';
import { InvoiceActionBar } from './InvoiceActionBar.js';
import { InvoiceActionRows } from './InvoiceActionRows.js';
import { InvoiceDetails } from './InvoiceDetails.js';
import { InvoiceNotices } from './InvoiceNotices.js';
import { useCreditNotes } from './useCreditNotes.js';
import { useSaleActions } from './useSaleActions.js';

function InvoiceLineRow({ line }) {
  const { t } = useTranslation();
  const { returnedQty, unit } = line;
  const subtitle = joinDetails(
    `${describeLineQty(t, line)} × ${formatMoney(line.unitPricePaise)}`,
    describeFreeGoods(t, line),
    describeTradeDiscount(t, line),
    line.taxRateBp > 0 && describeTaxRate(t, line),
    returnedQty > 0 && t('invoices.returnedQty', { returnedQty, unit }),
  );
  return (
    <ListRow
      title={line.productName}
      subtitle={subtitle}
      value={formatMoney(line.lineTotalPaise)}
    />
  );
}

function InvoiceView({ navigation, sale, isNew }) {
  const { t } = useTranslation();
  const creditNotes = useCreditNotes(sale);
  const actions = useSaleActions(sale);
  const [cancelMode, setCancelMode] = useState(null);
  const { id: saleId, customerId } = sale;

  const deliverStep = actions.canDeliver && {
    icon: 'truck-check-outline',
    label: t('invoices.deliver'),
    onPress: () => navigation.navigate('DeliverOrder', { saleId }),
  };
  const collectStep = actions.canCollect && {
    icon: 'cash-plus',
    label: t('customers.collect'),
    onPress: () => navigation.navigate('NewCollection', { customerId }),
  };
  const returnStep = actions.canReturn && {
    icon: 'keyboard-return',
    label: t('returns.title'),
    onPress: () => navigation.navigate('NewReturn', { saleId }),
  };
  const nextStep = !isNew && (deliverStep || collectStep);
  const otherSteps = [deliverStep, collectStep, returnStep].filter(
    (step) => step && step !== nextStep,
  );

  function handleCancellationSaved() {
    setCancelMode(null);
    if (cancelMode === 'rebill') navigation.replace('NewSale', { rebillSaleId: saleId });
  }

  return (
    <StackScreen
      title={sale.invoiceNo}
      subtitle={joinDetails(
        t('format.dateAndTime', { value: sale.createdAt }),
        t(`entries.saleTypes.${sale.type}`),
      )}
      actions={
        <View style={styles.badge}>
          <SaleStatusBadge sale={sale} />
        </View>
      }
    >
      <RecordList
        records={sale.lines}
        getKey={(_line, index) => String(index)}
        renderRow={(line) => <InvoiceLineRow line={line} />}
        header={
          <>
            <InvoiceNotices
              sale={sale}
              reviews={actions.reviews}
              isChangeWaiting={actions.isChangeWaiting}
            />
            <PartiesPanel document={sale} />
          </>
        }
        footer={
          <>
            <InvoiceDetails sale={sale} creditNotes={creditNotes} />
            <InvoiceActionRows
              steps={otherSteps}
              canCancel={actions.canCancel}
              canAskToCancel={actions.canAskToCancel}
              onCancel={setCancelMode}
            />
          </>
        }
      />
      <InvoiceActionBar sale={sale} creditNotes={creditNotes} isNew={isNew} nextStep={nextStep} />
      {cancelMode && (
        <CancelSaleSheet
          sale={sale}
          mode={cancelMode}
          onSaved={handleCancellationSaved}
          onClose={() => setCancelMode(null)}
        />
      )}
    </StackScreen>
  );
}

export default function InvoiceViewScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { record: sale, query } = useRecordOrFetch('sale', params.saleId);
  if (!sale) {
    return <MissingDocument title={t('invoices.invoice')} recordId={params.saleId} query={query} />;
  }
  return <InvoiceView navigation={navigation} sale={sale} isNew={params.isNew} />;
}

const styles = StyleSheet.create({
  badge: { marginRight: SPACING.small },
});
