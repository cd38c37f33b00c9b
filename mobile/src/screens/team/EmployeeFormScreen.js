import { ALL_ROLES, canManageRole } from '@pheri/domain/users/roles.js';
import { createUserSchema, updateUserSchema } from '@pheri/domain/users/userSchemas.js';
import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BoundField } from '../../components/form/BoundField.js';
import { EmailField } from '../../components/form/CredentialFields.js';
import { FieldGroupCard } from '../../components/form/FieldGroupCard.js';
import { FormScreen } from '../../components/form/FormScreen.js';
import { PickerField } from '../../components/form/PickerField.js';
import { MissingRecord } from '../../components/MissingRecord.js';
import { Notice } from '../../components/Notice.js';
import { showToast } from '../../components/ToastHost.js';
import { useClient } from '../../context/ClientContext.js';
import { useDialogs } from '../../context/DialogContext.js';
import { useIsOnline } from '../../context/RuntimeContext.js';
import { useCurrentUser, useRecord } from '../../hooks/storeHooks.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useRecordForm } from '../../hooks/useRecordForm.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { NewPasswordField } from './NewPasswordField.js';
import { useShareSignIn } from './useShareSignIn.js';

const EMPTY_DETAILS = { name: '', phone: '', role: 'staff' };

function DetailFields() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const roleHint = t(`team.roleHints.${useWatch({ name: 'role' })}`);
  const roles = ALL_ROLES.filter((role) => canManageRole(user, role));
  const canChooseRole = roles.length > 1;

  return (
    <FieldGroupCard
      icon="account-outline"
      title={t('team.details')}
      description={!canChooseRole && t('team.fixedRoleHint')}
    >
      <BoundField name="name" label={t('common.name')} autoCapitalize="words" />
      <BoundField
        name="phone"
        label={t('common.optional', { label: t('team.phone') })}
        keyboardType="phone-pad"
      />
      {canChooseRole && (
        <BoundField
          name="role"
          as={PickerField}
          label={t('team.role')}
          hint={roleHint}
          options={roles.map((role) => ({ value: role, label: t(`common.roles.${role}`) }))}
        />
      )}
    </FieldGroupCard>
  );
}

function NewEmployeeForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { api, syncEngine } = useClient();
  const { askConfirmation } = useDialogs();
  const isOnline = useIsOnline();
  const shareSignIn = useShareSignIn();
  const form = useSchemaForm(createUserSchema, { ...EMPTY_DETAILS, email: '', password: '' });

  const { runAction: offerSharing } = useAsyncAction(async (employee) => {
    const isConfirmed = await askConfirmation({
      title: t('team.added.title', { name: employee.name }),
      message: t('team.added.message', { email: employee.email }),
      confirmLabel: t('team.added.share'),
      cancelLabel: t('team.added.skip'),
    });
    if (isConfirmed) await shareSignIn(employee);
  });

  async function addEmployee(values) {
    const { user: employee } = await api.sendJson('post', '/users', values);
    syncEngine.runSync();
    navigation.goBack();
    offerSharing(employee);
  }

  return (
    <FormScreen title={t('team.new')} form={form} onSubmit={addEmployee}>
      {!isOnline && (
        <Notice tone="warning" icon="cloud-off-outline" message={t('team.addOffline')} />
      )}
      <DetailFields />
      <FieldGroupCard
        icon="lock-outline"
        title={t('team.signIn')}
        description={t('team.signInHint')}
      >
        <BoundField name="email" as={EmailField} label={t('auth.email')} autoComplete="off" />
        <NewPasswordField label={t('auth.password')} />
      </FieldGroupCard>
    </FormScreen>
  );
}

function EditEmployeeForm({ employee }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useClient();
  const { askConfirmation } = useDialogs();
  const user = useCurrentUser();
  const { form, buildIntent } = useRecordForm('user', updateUserSchema, employee, EMPTY_DETAILS);

  function confirmOwnDemotion() {
    return askConfirmation({
      title: t('team.ownDemotion.title'),
      message: t('team.ownDemotion.message'),
      confirmLabel: t('team.ownDemotion.confirm'),
      isDestructive: true,
    });
  }

  async function saveEmployee(values) {
    const isOwnDemotion = employee.id === user.id && values.role !== user.role;
    if (isOwnDemotion && !(await confirmOwnDemotion())) return;
    await store.saveItem(buildIntent(values));
    showToast(t('common.saved'));
    // The new role may not be allowed on the screens below this one.
    if (isOwnDemotion) navigation.popToTop();
    else navigation.goBack();
  }

  return (
    <FormScreen
      title={t('team.edit')}
      subtitle={employee.email}
      form={form}
      onSubmit={saveEmployee}
    >
      <DetailFields />
    </FormScreen>
  );
}

export default function EmployeeFormScreen({ route: { params } }) {
  const { t } = useTranslation();
  const employee = useRecord('user', params?.userId);
  if (!params?.userId) return <NewEmployeeForm />;
  return employee ? (
    <EditEmployeeForm employee={employee} />
  ) : (
    <MissingRecord title={t('team.edit')} />
  );
}
