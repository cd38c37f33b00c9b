import AttendanceCheckScreen from '../../screens/attendance/AttendanceCheckScreen.js';
import AttendanceScreen from '../../screens/attendance/AttendanceScreen.js';
import IncentiveRuleFormScreen from '../../screens/incentives/IncentiveRuleFormScreen.js';
import IncentiveRulesScreen from '../../screens/incentives/IncentiveRulesScreen.js';
import IncentivesScreen from '../../screens/incentives/IncentivesScreen.js';
import IncentiveViewScreen from '../../screens/incentives/IncentiveViewScreen.js';
import EmployeeFormScreen from '../../screens/team/EmployeeFormScreen.js';
import EmployeeProfileScreen from '../../screens/team/EmployeeProfileScreen.js';
import TeamScreen from '../../screens/team/TeamScreen.js';

export const TEAM_SCREENS = {
  Team: TeamScreen,
  EmployeeForm: EmployeeFormScreen,
  EmployeeProfile: EmployeeProfileScreen,
  Attendance: AttendanceScreen,
  AttendanceCheck: AttendanceCheckScreen,
  Incentives: IncentivesScreen,
  IncentiveView: IncentiveViewScreen,
  IncentiveRules: IncentiveRulesScreen,
  IncentiveRuleForm: IncentiveRuleFormScreen,
};
