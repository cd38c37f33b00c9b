import mobileConfig from '../mobile/app.config.js';

// A development build has its own identifier, so it never replaces a release build and its outbox.
export default {
  ...mobileConfig,
  name: 'Pheri Dev',
  platforms: [...mobileConfig.platforms, 'web'],
  ios: { ...mobileConfig.ios, bundleIdentifier: `${mobileConfig.ios.bundleIdentifier}.dev` },
  android: { ...mobileConfig.android, package: `${mobileConfig.android.package}.dev` },
  web: { favicon: mobileConfig.icon },
};
