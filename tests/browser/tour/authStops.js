import { buildCredentials } from '../../../server/testing/createApiBusiness.js';

async function registerOwner({ page, pressControl, t }) {
  const { email, password } = buildCredentials();
  const fillField = (key, text) => page.getByLabel(t(key), { exact: true }).last().fill(text);
  await pressControl(t('auth.startBusiness'));
  await fillField('auth.yourName', 'Kavita Joshi');
  await fillField('auth.email', email);
  await fillField('auth.password', password);
  await pressControl(t('auth.createAccount'));
  await fillField('auth.businessName', 'Joshi Distributors');
}

export const AUTH_STOPS = [
  { name: 'sign-in', openScreen: ({ page, t }) => page.getByText(t('auth.welcome')).waitFor() },
  {
    name: 'create-account',
    openScreen: ({ pressControl, t }) => pressControl(t('auth.startBusiness')),
  },
  { name: 'create-business', openScreen: registerOwner },
  {
    name: 'home-new-business',
    async openScreen(context) {
      await registerOwner(context);
      await context.pressControl(context.t('auth.createBusiness'));
      await context.page.getByRole('tablist').waitFor();
    },
  },
];
