import { Linking } from 'react-native';
import { links } from './links.js';

test("callPhone passes only the digits and '+' to the dialler", async () => {
  await links.callPhone('+91 98765-43210#');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+919876543210');
});

test("openSettings opens the app's system settings", async () => {
  await links.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
