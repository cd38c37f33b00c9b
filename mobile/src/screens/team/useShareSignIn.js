import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/RuntimeContext.js';
import { useBusiness } from '../../hooks/storeHooks.js';

/** Returns `shareSignIn(employee)`, which shares their e-mail, and never their password. */
export function useShareSignIn() {
  const { t } = useTranslation();
  const { share } = useServices();
  const businessName = useBusiness().name;
  return ({ name, email }) =>
    share.shareText(t('team.signInMessage', { name, email, businessName }));
}
