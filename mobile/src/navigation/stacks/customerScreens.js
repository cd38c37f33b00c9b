import CollectionViewScreen from '../../screens/collections/CollectionViewScreen.js';
import NewCollectionScreen from '../../screens/collections/NewCollectionScreen.js';
import CustomerFormScreen from '../../screens/customers/CustomerFormScreen.js';
import CustomerLedgerScreen from '../../screens/customers/CustomerLedgerScreen.js';
import CustomersScreen from '../../screens/customers/CustomersScreen.js';

export const CUSTOMER_SCREENS = {
  Customers: CustomersScreen,
  CustomerForm: CustomerFormScreen,
  CustomerLedger: CustomerLedgerScreen,
  NewCollection: NewCollectionScreen,
  CollectionView: CollectionViewScreen,
};
