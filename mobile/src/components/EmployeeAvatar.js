import { IconCircle } from './IconCircle.js';

export function EmployeeAvatar({ employee, size }) {
  const [initial] = employee.name;
  return (
    <IconCircle
      text={initial.toUpperCase()}
      tone={employee.active ? 'brand' : 'muted'}
      size={size}
    />
  );
}
