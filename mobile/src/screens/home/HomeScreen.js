import { canManage } from '@pheri/domain/users/roles.js';
import { useTranslation } from 'react-i18next';
import { NotificationBell } from '../../components/NotificationBell.js';
import { SyncStatusPill } from '../../components/SyncStatusPill.js';
import { TabScreen } from '../../components/TabScreen.js';
import { useBusiness, useCurrentUser } from '../../hooks/storeHooks.js';
import { useToday } from '../../hooks/useToday.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { ManagerHome } from './ManagerHome.js';
import { StaffHome } from './StaffHome.js';

export default function HomeScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const business = useBusiness();
  const today = useToday();

  return (
    <TabScreen
      title={t('common.today')}
      subtitle={joinDetails(
        t('format.dayDate', { value: today }),
        business?.name,
        t(`common.roles.${user.role}`),
      )}
      actions={<NotificationBell />}
      headerContent={<SyncStatusPill />}
    >
      {canManage(user) ? <ManagerHome /> : <StaffHome />}
    </TabScreen>
  );
}
