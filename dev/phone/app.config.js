const createAppConfig = require('../../apps/mobile/app.config');

/** The app's configuration under its own id, with cleartext traffic allowed so that it reaches a server on the LAN. */
module.exports = ({ projectRoot }) => {
  const config = createAppConfig({ projectRoot, appId: 'app.pixmill.dev' });
  config.name = 'Pixmill Dev';
  config.ios.infoPlist.NSAppTransportSecurity = { NSAllowsArbitraryLoads: true };
  config.plugins = config.plugins
    .filter((plugin) => !String(plugin).endsWith('without-dev-client.js'))
    .map((plugin) =>
      plugin[0] === 'expo-build-properties' ? [plugin[0], { android: { usesCleartextTraffic: true } }] : plugin,
    );
  return config;
};
