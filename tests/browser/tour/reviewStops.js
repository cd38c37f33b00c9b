const isOpen = (reviewItem) => reviewItem.status === 'open';

function buildStop(name, login, screenName, params) {
  return { name, login, openScreen: ({ navigate }) => navigate(screenName, params) };
}

/** Returns a stop that opens `screenName` and presses the control with the text `textKey`. */
function buildPressStop(name, login, screenName, textKey) {
  async function openScreen({ navigate, pressControl, t }) {
    await navigate(screenName);
    await pressControl(t(textKey));
  }
  return { name, login, openScreen };
}

export const REVIEW_STOPS = [
  buildStop('needs-review', 'manager', 'NeedsReview'),
  buildStop('needs-review-staff', 'staff', 'NeedsReview'),
  buildPressStop('needs-review-approve', 'manager', 'NeedsReview', 'review.actions.approve'),
  buildPressStop('needs-review-decided', 'manager', 'NeedsReview', 'review.lists.decided'),
  {
    name: 'review-entry',
    login: 'manager',
    openScreen: ({ navigate, findRecord }) =>
      navigate('ReviewEntry', { reviewItemId: findRecord('reviewItem', isOpen).id }),
  },
  buildStop('notifications', 'manager', 'Notifications'),
  buildStop('more-staff', 'staff', 'Tabs', { screen: 'More' }),
  buildStop('more-admin', 'admin', 'Tabs', { screen: 'More' }),
  buildStop('settings', 'staff', 'Settings'),
  buildStop('change-password', 'staff', 'ChangePassword'),
  buildStop('sync-state', 'staff', 'SyncState'),
  buildStop('business-settings', 'admin', 'BusinessSettings'),
  ...['profile', 'numbering', 'office', 'limits'].map((section) =>
    buildStop(`business-${section}`, 'admin', 'BusinessSettings', { section }),
  ),
];
