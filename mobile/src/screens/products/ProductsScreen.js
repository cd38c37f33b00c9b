import { useTranslation } from 'react-i18next';
import { SyncStatusPill } from '../../components/SyncStatusPill.js';
import { TabScreen } from '../../components/TabScreen.js';

export default function ProductsScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.Products')} headerContent={<SyncStatusPill />} />;
}
