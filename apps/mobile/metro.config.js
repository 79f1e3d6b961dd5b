const toServer = require('./dev-proxy.js');

const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));

// Sentry's configuration marks each bundle, so that a crash report finds its source map.
const config = process.env.EXPO_PUBLIC_SENTRY_DSN
  ? require('@sentry/react-native/metro').getSentryExpoConfig(__dirname, {
      includeWebReplay: false,
    })
  : require('expo/metro-config').getDefaultConfig(__dirname);

// The web build bakes the settings into a module that Metro would otherwise take from its cache.
module.exports = {
  ...config,
  cacheVersion: JSON.stringify(settings.sort()),
  server: {
    ...config.server,
    enhanceMiddleware: (metro) => (req, res, next) =>
      toServer(req, res, () => metro(req, res, next)),
  },
};
