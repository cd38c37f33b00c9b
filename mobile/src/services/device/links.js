import { Linking } from 'react-native';

export const links = {
  openSettings: () => Linking.openSettings(),
  /** Opens the dialler, which needs no permission. Only digits and '+' of `phone` are passed. */
  callPhone: (phone) => Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`),
};
