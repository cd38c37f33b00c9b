import { previewDocumentNumbers } from '@pheri/domain/business/numberingSettings.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow.js';
import { PendingBadge } from '../../components/PendingBadge.js';
import { RowGroup } from '../../components/RowGroup.js';
import { ScrollBody } from '../../components/ScrollBody.js';
import { StackScreen } from '../../components/StackScreen.js';
import { useBusiness } from '../../hooks/storeHooks.js';
import { joinDetails } from '../../locales/joinDetails.js';
import { BusinessProfileForm } from './BusinessProfileForm.js';
import { NumberingForm } from './NumberingForm.js';
import { OfficeForm } from './OfficeForm.js';
import { StaffLimitsForm } from './StaffLimitsForm.js';

const SECTION_FORMS = {
  profile: BusinessProfileForm,
  numbering: NumberingForm,
  office: OfficeForm,
  limits: StaffLimitsForm,
};

function SectionRow({ section, icon, summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openSection() {
    // The first tap of a double tap has already opened the section.
    if (navigation.isFocused()) navigation.push('BusinessSettings', { section });
  }

  return (
    <ListRow
      icon={icon}
      title={t(`settings.${section}.title`)}
      subtitle={summary}
      onPress={openSection}
    />
  );
}

function SectionList() {
  const { t } = useTranslation();
  const business = useBusiness();
  const { gstin, upiId, officeLat, attendanceRadiusM } = business;
  const { maxStaffDiscountBp, maxStaffAdjustmentPaise } = business;

  return (
    <StackScreen
      title={t('settings.links.BusinessSettings')}
      subtitle={business.name}
      actions={<PendingBadge recordId={business.id} />}
    >
      <ScrollBody>
        <RowGroup>
          <SectionRow
            section="profile"
            icon="domain"
            summary={joinDetails(
              gstin ?? t('settings.profile.noGstin'),
              upiId ?? t('settings.profile.noUpiId'),
            )}
          />
          <SectionRow
            section="numbering"
            icon="numeric"
            summary={joinDetails(
              t('settings.numbering.summary', previewDocumentNumbers(business)),
              business.roundTotalsToRupee && t('settings.numbering.rounded'),
            )}
          />
          <SectionRow
            section="office"
            icon="map-marker-radius-outline"
            summary={
              officeLat === null
                ? t('settings.office.notSet')
                : t('settings.office.summary', { attendanceRadiusM })
            }
          />
          <SectionRow
            section="limits"
            icon="account-lock-outline"
            summary={t('settings.limits.summary', { maxStaffDiscountBp, maxStaffAdjustmentPaise })}
          />
        </RowGroup>
      </ScrollBody>
    </StackScreen>
  );
}

export default function BusinessSettingsScreen({ route: { params } }) {
  const Section = SECTION_FORMS[params?.section] ?? SectionList;
  return <Section />;
}
