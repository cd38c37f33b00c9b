import { PerformanceLayout } from './PerformanceLayout.js';

export default function RoutePerformanceScreen({ route: { params = {} } }) {
  return (
    <PerformanceLayout
      type="route-performance"
      isSingle={Boolean(params.routeId)}
      params={params}
    />
  );
}
