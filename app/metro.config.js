const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const ROOT = path.join(__dirname, '..');
const OWN_PACKAGE = /^markdown-vault\/((?:core|sdk)(?:\/.+)?)$/;

const EVERYWHERE = {
  // The package's index brings twenty icon fonts with their tables; nano-design draws from one.
  '@expo/vector-icons': path.join(__dirname, 'src/theme/iconFont.js'),
};
const ON_PHONES = {
  // Yjs asks lib0 for random numbers, which expects a native module that Expo does not have.
  'lib0/webcrypto': path.join(__dirname, 'src/services/webcrypto.js'),
};

const targetOf = (name, platform) => {
  const [, part] = OWN_PACKAGE.exec(name) ?? [];
  if (part) return path.join(ROOT, part);

  return EVERYWHERE[name] ?? (platform === 'web' ? undefined : ON_PHONES[name]) ?? name;
};

const config = getDefaultConfig(__dirname);

// Metro's cache is shared by the whole machine, and holds the editor page's absolute path.
config.cacheVersion = __dirname;
config.watchFolders = ['app', 'core', 'sdk', 'node_modules'].map((folder) => path.join(ROOT, folder));
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, targetOf(name, platform), platform);
// A module then runs when it is first used, so a launch does not pay for the Markdown parser or Yjs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
