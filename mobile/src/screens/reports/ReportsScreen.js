import { useTranslation } from 'react-i18next';
import { SyncStatusPill } from '../../components/SyncStatusPill.js';
import { TabScreen } from '../../components/TabScreen.js';

export default function ReportsScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.Reports')} headerContent={<SyncStatusPill />} />;
}
