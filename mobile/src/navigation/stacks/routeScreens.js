import RouteFormScreen from '../../screens/routes/RouteFormScreen.js';
import RoutesScreen from '../../screens/routes/RoutesScreen.js';

export const ROUTE_SCREENS = {
  Routes: RoutesScreen,
  RouteForm: RouteFormScreen,
};
