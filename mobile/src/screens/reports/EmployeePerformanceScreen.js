import { PerformanceLayout } from './PerformanceLayout.js';

export default function EmployeePerformanceScreen({ route: { params } }) {
  return <PerformanceLayout type="employee-performance" isSingle params={params} />;
}
