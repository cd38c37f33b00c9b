import { canManage, isAdmin } from '@pheri/domain/users/roles.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppIcon } from '../../components/AppIcon.js';
import { Row } from '../../components/Flex.js';
import { IconAction } from '../../components/IconAction.js';
import { ListRow } from '../../components/ListRow.js';
import { RowGroup } from '../../components/RowGroup.js';
import { SyncingScrollBody } from '../../components/ScrollBody.js';
import { StatusBadge } from '../../components/StatusBadge.js';
import { SyncStatusPill } from '../../components/SyncStatusPill.js';
import { TabScreen } from '../../components/TabScreen.js';
import { SPACING } from '../../constants/theme.js';
import { useBusiness, useCurrentUser, useRecords, useRecordsBy } from '../../hooks/storeHooks.js';
import { useReviewEntries } from '../../hooks/useReviewEntries.js';
import { useUnreadNotifications } from '../../hooks/useUnreadNotifications.js';
import { joinDetails } from '../../locales/joinDetails.js';

function ScreenLink({ title, screenName, params, icon, count = 0, countTone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trailing = count > 0 && (
    <Row gap={SPACING.small}>
      <StatusBadge tone={countTone} label={t('format.integer', { value: count })} />
      <AppIcon name="chevron-right" />
    </Row>
  );

  return (
    <ListRow
      icon={icon}
      title={title}
      trailing={trailing}
      onPress={() => navigation.navigate(screenName, params)}
    />
  );
}

function AttentionLinks() {
  const { t } = useTranslation();
  const reviewCount = useReviewEntries().length;
  const unreadCount = useUnreadNotifications().length;
  return (
    <RowGroup>
      <ScreenLink
        title={t('review.title')}
        screenName="NeedsReview"
        icon="alert-circle-outline"
        count={reviewCount}
        countTone="warning"
      />
      <ScreenLink
        title={t('notifications.title')}
        screenName="Notifications"
        icon="bell-outline"
        count={unreadCount}
        countTone="info"
      />
    </RowGroup>
  );
}

function TradeLinks() {
  const { t } = useTranslation();
  const customerCount = useRecords('customer').length;
  const orderCount = useRecordsBy('sale', 'status', 'confirmed').length;
  return (
    <RowGroup>
      <ScreenLink
        title={t('customers.title')}
        screenName="Customers"
        icon="storefront-outline"
        count={customerCount}
      />
      <ScreenLink title={t('invoices.title')} screenName="Invoices" icon="receipt-text-outline" />
      <ScreenLink
        title={t('deliveries.title')}
        screenName="Deliveries"
        icon="truck-delivery-outline"
        count={orderCount}
      />
    </RowGroup>
  );
}

function ManagerLinks() {
  const { t } = useTranslation();
  const routeCount = useRecords('route').length;
  const employeeCount = useRecordsBy('user', 'active', true).length;
  return (
    <RowGroup>
      <ScreenLink
        title={t('routes.title')}
        screenName="Routes"
        icon="map-marker-path"
        count={routeCount}
      />
      <ScreenLink
        title={t('team.title')}
        screenName="Team"
        icon="account-group-outline"
        count={employeeCount}
      />
      <ScreenLink
        title={t('attendance.title')}
        screenName="Attendance"
        icon="calendar-check-outline"
      />
      <ScreenLink title={t('incentives.title')} screenName="Incentives" icon="trophy-outline" />
      <ScreenLink
        title={t('settings.links.ImportExport')}
        screenName="ImportExport"
        icon="swap-vertical"
      />
    </RowGroup>
  );
}

function StaffLinks({ userId }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ScreenLink
        title={t('attendance.title')}
        screenName="Attendance"
        params={{ userId }}
        icon="calendar-check-outline"
      />
      <ScreenLink title={t('incentives.title')} screenName="Incentives" icon="trophy-outline" />
    </RowGroup>
  );
}

export default function MoreScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const business = useBusiness();

  return (
    <TabScreen
      title={t('common.tabs.More')}
      subtitle={joinDetails(user.name, business.name)}
      actions={
        <IconAction
          icon="cog-outline"
          tone="onBrand"
          label={t('settings.links.Settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
      headerContent={<SyncStatusPill />}
    >
      <SyncingScrollBody>
        <AttentionLinks />
        <TradeLinks />
        {canManage(user) ? <ManagerLinks /> : <StaffLinks userId={user.id} />}
        <RowGroup>
          {isAdmin(user) && (
            <ScreenLink
              title={t('settings.links.BusinessSettings')}
              screenName="BusinessSettings"
              icon="domain"
            />
          )}
          <ScreenLink
            title={t('settings.links.Settings')}
            screenName="Settings"
            icon="cog-outline"
          />
        </RowGroup>
      </SyncingScrollBody>
    </TabScreen>
  );
}
