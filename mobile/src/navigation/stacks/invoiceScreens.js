import InvoicesScreen from '../../screens/invoices/InvoicesScreen.js';
import InvoiceViewScreen from '../../screens/invoices/InvoiceViewScreen.js';
import LoadSheetScreen from '../../screens/invoices/LoadSheetScreen.js';
import CreditNoteViewScreen from '../../screens/returns/CreditNoteViewScreen.js';
import NewReturnScreen from '../../screens/returns/NewReturnScreen.js';

export const INVOICE_SCREENS = {
  InvoiceView: InvoiceViewScreen,
  Invoices: InvoicesScreen,
  LoadSheet: LoadSheetScreen,
  NewReturn: NewReturnScreen,
  CreditNoteView: CreditNoteViewScreen,
};
