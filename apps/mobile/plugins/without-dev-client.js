const { createRunOncePlugin } = require('expo/config-plugins');

/**
 * Expo applies expo-dev-client's plugin wherever the package resolves, and the workspace hoists it from dev/phone. It
 * would add a URL scheme and a local network prompt to the release build, so this records it as already applied.
 */
module.exports = createRunOncePlugin((config) => config, 'expo-dev-client');
