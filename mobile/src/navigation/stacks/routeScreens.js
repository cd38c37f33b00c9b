import RouteDetailScreen from '../../screens/routes/RouteDetailScreen.js';
import RouteFormScreen from '../../screens/routes/RouteFormScreen.js';
import RouteOrderScreen from '../../screens/routes/RouteOrderScreen.js';
import RoutesScreen from '../../screens/routes/RoutesScreen.js';

export const ROUTE_SCREENS = {
  Routes: RoutesScreen,
  RouteDetail: RouteDetailScreen,
  RouteForm: RouteFormScreen,
  RouteOrder: RouteOrderScreen,
};
