const REPORT_TYPES = [
  'daily-sales',
  'collections',
  'employee-performance',
  'route-performance',
  'outstanding',
  'product-sales',
];

function waitForReport({ page, t }) {
  return page.getByText(t('reports.exportPdf')).filter({ visible: true }).waitFor();
}

async function openReport(tour, type) {
  await tour.navigate('Tabs', { screen: 'Reports', params: { type } });
  await waitForReport(tour);
}

async function openRangeSheet(tour) {
  await openReport(tour, 'daily-sales');
  await tour.pressControl(tour.t('reports.presets.custom'));
}

function findCashSale({ findRecord }) {
  return findRecord('sale', ({ paymentMode }) => paymentMode === 'cash');
}

export const REPORT_STOPS = [
  ...REPORT_TYPES.map((type) => ({
    name: `report-${type}`,
    login: 'manager',
    openScreen: (tour) => openReport(tour, type),
  })),
  {
    name: 'report-own-work',
    login: 'staff',
    openScreen: (tour) => openReport(tour, 'employee-performance'),
  },
  { name: 'report-range', login: 'manager', openScreen: openRangeSheet },
  {
    name: 'report-last-month',
    login: 'manager',
    async openScreen(tour) {
      await openRangeSheet(tour);
      await tour.pressControl(tour.t('reports.presets.lastMonth'));
      await tour.pressControl(tour.t('reports.range.apply'));
      await waitForReport(tour);
    },
  },
  {
    name: 'report-filters',
    login: 'manager',
    async openScreen(tour) {
      await openReport(tour, 'daily-sales');
      await tour.pressControl(tour.t('reports.filters.title'));
    },
  },
  {
    name: 'route-performance',
    login: 'manager',
    openScreen: (tour) =>
      tour.navigate('RoutePerformance', { routeId: findCashSale(tour).routeId }),
  },
  {
    name: 'employee-performance',
    login: 'manager',
    openScreen: (tour) =>
      tour.navigate('EmployeePerformance', { employeeId: findCashSale(tour).employeeId }),
  },
  {
    name: 'money-received',
    login: 'manager',
    openScreen(tour) {
      const { date } = findCashSale(tour);
      return tour.navigate('MoneyReceived', { from: date, to: date });
    },
  },
];
