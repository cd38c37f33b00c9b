import DeliveriesScreen from '../../screens/deliveries/DeliveriesScreen.js';
import DeliverOrderScreen from '../../screens/deliveries/DeliverOrderScreen.js';
import NewSaleScreen from '../../screens/sales/NewSaleScreen.js';
import PaymentScreen from '../../screens/sales/PaymentScreen.js';

export const SALE_SCREENS = {
  NewSale: NewSaleScreen,
  Payment: PaymentScreen,
  Deliveries: DeliveriesScreen,
  DeliverOrder: DeliverOrderScreen,
};
