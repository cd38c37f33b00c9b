function findStaffId({ findRecord }) {
  return findRecord('route', (route) => route.defaultEmployeeId).defaultEmployeeId;
}

function openProfile(tour) {
  return tour.navigate('EmployeeProfile', { userId: findStaffId(tour) });
}

async function openProfileAction(tour, textKey) {
  await openProfile(tour);
  await tour.pressControl(tour.t(textKey));
}

function openCheck({ navigate, findRecord }, isVerified) {
  const check = findRecord('attendance', ({ verified }) => verified === isVerified);
  return navigate('AttendanceCheck', { attendanceId: check.id });
}

async function openPreviousMonth({ navigate, pressControl, t }) {
  await navigate('Incentives');
  await pressControl(t('incentives.previousMonth'));
}

function openIncentive({ navigate, findRecord }) {
  const incentive = findRecord(
    'incentive',
    ({ status, basis, amountPaise }) =>
      status === 'calculated' && basis === 'sales' && amountPaise > 0,
  );
  return navigate('IncentiveView', { incentiveId: incentive.id });
}

async function openApproval(tour) {
  await openIncentive(tour);
  await tour.pressControl(tour.t('incentives.actions.approved'));
}

function openRuleForm({ navigate, findRecord }) {
  const rule = findRecord('incentiveRule', ({ basis }) => basis === 'sales');
  return navigate('IncentiveRuleForm', { ruleId: rule.id });
}

export const TEAM_STOPS = [
  { name: 'team', login: 'admin', openScreen: ({ navigate }) => navigate('Team') },
  { name: 'employee-new', login: 'admin', openScreen: ({ navigate }) => navigate('EmployeeForm') },
  {
    name: 'employee-edit',
    login: 'admin',
    openScreen: (tour) => tour.navigate('EmployeeForm', { userId: findStaffId(tour) }),
  },
  { name: 'employee-profile', login: 'admin', openScreen: openProfile },
  {
    name: 'employee-reset-password',
    login: 'admin',
    openScreen: (tour) => openProfileAction(tour, 'team.password.reset'),
  },
  {
    name: 'employee-deactivate',
    login: 'admin',
    openScreen: (tour) => openProfileAction(tour, 'team.deactivation.action'),
  },
  { name: 'attendance-day', login: 'admin', openScreen: ({ navigate }) => navigate('Attendance') },
  {
    name: 'attendance-employee',
    login: 'admin',
    openScreen: (tour) => tour.navigate('Attendance', { userId: findStaffId(tour) }),
  },
  { name: 'attendance-own', login: 'staff', openScreen: ({ navigate }) => navigate('Attendance') },
  { name: 'check-verified', login: 'admin', openScreen: (tour) => openCheck(tour, true) },
  { name: 'check-unverified', login: 'admin', openScreen: (tour) => openCheck(tour, false) },
  { name: 'incentives', login: 'admin', openScreen: openPreviousMonth },
  { name: 'incentive', login: 'admin', openScreen: openIncentive },
  { name: 'incentive-approve', login: 'admin', openScreen: openApproval },
  {
    name: 'incentive-rules',
    login: 'admin',
    openScreen: ({ navigate }) => navigate('IncentiveRules'),
  },
  { name: 'incentive-rule-form', login: 'admin', openScreen: openRuleForm },
  { name: 'incentives-own', login: 'staff', openScreen: ({ navigate }) => navigate('Incentives') },
];
