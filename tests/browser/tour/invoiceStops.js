const isPartPaid = (sale) =>
  sale.status === 'delivered' &&
  sale.paidPaise > 0 &&
  sale.balancePaise > 0 &&
  sale.creditedPaise === 0;
const isOrder = (sale) => sale.status === 'confirmed';

function createInvoiceStop(name, login, matchesSale) {
  return {
    name,
    login,
    openScreen: ({ navigate, findRecord }) =>
      navigate('InvoiceView', { saleId: findRecord('sale', matchesSale).id }),
  };
}

export const INVOICE_STOPS = [
  createInvoiceStop('invoice', 'staff', isPartPaid),
  createInvoiceStop('invoice-to-deliver', 'manager', isOrder),
  { name: 'invoices', login: 'manager', openScreen: ({ navigate }) => navigate('Invoices') },
  {
    name: 'cancel-invoice',
    login: 'admin',
    async openScreen({ navigate, pressControl, findRecord, t }) {
      await navigate('InvoiceView', { saleId: findRecord('sale', isPartPaid).id });
      await pressControl(t('invoices.cancel.action'));
    },
  },
  {
    name: 'return-choose-bill',
    login: 'manager',
    openScreen: ({ navigate, findRecord }) =>
      navigate('NewReturn', { customerId: findRecord('sale', isPartPaid).customerId }),
  },
  {
    name: 'return-goods',
    login: 'staff',
    async openScreen({ navigate, pressControl, findRecord, t }) {
      const sale = findRecord('sale', isPartPaid);
      await navigate('NewReturn', { saleId: sale.id });
      await pressControl(t('common.increase', { label: sale.lines[0].productName }));
    },
  },
  {
    name: 'return-without-bill',
    login: 'manager',
    openScreen: ({ navigate, findRecord }) =>
      navigate('NewReturn', {
        customerId: findRecord('sale', isPartPaid).customerId,
        isUninvoiced: true,
      }),
  },
  {
    name: 'credit-note',
    login: 'staff',
    openScreen: ({ navigate, findRecord }) =>
      navigate('CreditNoteView', {
        creditNoteId: findRecord('creditNote', (creditNote) => creditNote.saleId).id,
      }),
  },
  {
    name: 'load-sheet',
    login: 'manager',
    openScreen: ({ navigate, findRecord }) =>
      navigate('LoadSheet', { routeId: findRecord('sale', isOrder).routeId }),
  },
];
