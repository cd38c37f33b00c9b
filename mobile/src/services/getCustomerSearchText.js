export function getCustomerSearchText({ name, phone }) {
  return `${name} ${phone ?? ''}`;
}
