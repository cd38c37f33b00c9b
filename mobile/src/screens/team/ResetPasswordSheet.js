import { resetPasswordSchema } from '@pheri/domain/users/userSchemas.js';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText.js';
import { FormSheet } from '../../components/form/FormSheet.js';
import { Notice } from '../../components/Notice.js';
import { showToast } from '../../components/ToastHost.js';
import { useClient } from '../../context/ClientContext.js';
import { useIsOnline } from '../../context/RuntimeContext.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { NewPasswordField } from './NewPasswordField.js';

export function ResetPasswordSheet({ employee: { id, name }, onClose }) {
  const { t } = useTranslation();
  const { api } = useClient();
  const isOnline = useIsOnline();
  const form = useSchemaForm(resetPasswordSchema, { password: '' });

  async function resetPassword(values) {
    await api.sendJson('put', `/users/${id}/password`, values);
    onClose();
    showToast(t('team.password.done', { name }));
  }

  return (
    <FormSheet
      title={t('team.password.reset')}
      form={form}
      onSubmit={resetPassword}
      onClose={onClose}
    >
      {!isOnline && (
        <Notice tone="warning" icon="cloud-off-outline" message={t('common.needsConnection')} />
      )}
      <AppText tone="muted">{t('team.password.hint', { name })}</AppText>
      <NewPasswordField label={t('settings.password.new')} />
    </FormSheet>
  );
}
