import EmployeePerformanceScreen from '../../screens/reports/EmployeePerformanceScreen.js';
import MoneyReceivedScreen from '../../screens/reports/MoneyReceivedScreen.js';
import RoutePerformanceScreen from '../../screens/reports/RoutePerformanceScreen.js';

export const REPORT_SCREENS = {
  RoutePerformance: RoutePerformanceScreen,
  EmployeePerformance: EmployeePerformanceScreen,
  MoneyReceived: MoneyReceivedScreen,
};
