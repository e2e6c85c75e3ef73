const { version } = require('./package.json');

const APP_ID = 'app.markdownvault';

module.exports = {
  name: 'Markdown Vault',
  slug: 'markdown-vault',
  scheme: 'mdvault',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/icon.png', backgroundColor: '#FEF984' },
    // A cloud backup would hand notes and tokens to a third party, and restore a stale queue.
    allowBackup: false,
    // Expo's template asks for these. The picker and the share sheet need none of them.
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW', 'WRITE_EXTERNAL_STORAGE'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { favicon: './assets/icon.png', output: 'single' },
  // Set by the web build alone: on phones it would also move the bundled assets.
  experiments: { baseUrl: process.env.MDVAULT_WEB_BASE },
  plugins: ['expo-font', 'expo-web-browser', './plugins/withStorageSize'],
};
