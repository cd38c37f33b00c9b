export const TEST_PASSWORD = 'pheri-demo';

/** The users of the demo business: the admin, the manager, three salespeople and the van driver. */
export const TEST_LOGINS = [
  { name: 'Anil Deshmukh', email: 'admin@example.com', role: 'admin' },
  { name: 'Meera Kulkarni', email: 'manager@example.com', role: 'manager' },
  { name: 'Ravi Pawar', email: 'ravi@example.com', role: 'staff' },
  { name: 'Imran Shaikh', email: 'imran@example.com', role: 'staff' },
  { name: 'Pooja Jadhav', email: 'pooja@example.com', role: 'staff' },
  { name: 'Santosh More', email: 'santosh@example.com', role: 'staff' },
];
