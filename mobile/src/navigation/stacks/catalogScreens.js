import PriceChangeScreen from '../../screens/pricing/PriceChangeScreen.js';
import PriceListsScreen from '../../screens/pricing/PriceListsScreen.js';
import PriceListViewScreen from '../../screens/pricing/PriceListViewScreen.js';
import SchemeEndScreen from '../../screens/pricing/SchemeEndScreen.js';
import SchemeFormScreen from '../../screens/pricing/SchemeFormScreen.js';
import SchemesScreen from '../../screens/pricing/SchemesScreen.js';
import CategoriesScreen from '../../screens/products/CategoriesScreen.js';
import ProductFormScreen from '../../screens/products/ProductFormScreen.js';
import ProductViewScreen from '../../screens/products/ProductViewScreen.js';
import StockAdjustmentScreen from '../../screens/stock/StockAdjustmentScreen.js';
import StockReceiptScreen from '../../screens/stock/StockReceiptScreen.js';

export const CATALOG_SCREENS = {
  Categories: CategoriesScreen,
  ProductForm: ProductFormScreen,
  ProductView: ProductViewScreen,
  StockAdjustment: StockAdjustmentScreen,
  StockReceipt: StockReceiptScreen,
  PriceChange: PriceChangeScreen,
  PriceLists: PriceListsScreen,
  PriceListView: PriceListViewScreen,
  SchemeEnd: SchemeEndScreen,
  SchemeForm: SchemeFormScreen,
  Schemes: SchemesScreen,
};
