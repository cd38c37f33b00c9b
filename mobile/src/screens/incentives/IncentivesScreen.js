import { getMonth } from '@pheri/domain/common/indiaDate.js';
import { canManage } from '@pheri/domain/users/roles.js';
import { useState } from 'react';
import { useCurrentUser } from '../../hooks/storeHooks.js';
import { useToday } from '../../hooks/useToday.js';
import { OwnIncentives } from './OwnIncentives.js';
import { TeamIncentives } from './TeamIncentives.js';

export default function IncentivesScreen() {
  const user = useCurrentUser();
  const [month, setMonth] = useState(getMonth(useToday()));
  if (canManage(user)) return <TeamIncentives month={month} onChangeMonth={setMonth} />;
  return <OwnIncentives month={month} onChangeMonth={setMonth} />;
}
