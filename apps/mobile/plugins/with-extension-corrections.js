const fs = require('node:fs');
const path = require('node:path');

const {
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
  withStringsXml,
  withXcodeProject,
} = require('expo/config-plugins');

const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

const withoutLiveActivities = (config) =>
  withInfoPlist(config, (mod) => {
    delete mod.modResults.NSSupportsLiveActivities;
    delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return mod;
  });

const withTranslatableDescription = (config) =>
  withStringsXml(config, (mod) => {
    for (const { $: attributes } of mod.modResults.resources.string ?? []) {
      if (/^widget_\w+_description$/.test(attributes.name)) delete attributes.translatable;
    }
    return mod;
  });

const withExtensionNames = (config) =>
  withXcodeProject(config, (mod) => {
    for (const { buildSettings } of Object.values(mod.modResults.pbxXCBuildConfigurationSection())) {
      if (buildSettings?.INFOPLIST_KEY_CFBundleDisplayName) {
        buildSettings.INFOPLIST_KEY_CFBundleDisplayName = JSON.stringify(config.name);
      }
    }
    // The share extension has its own Info.plist, which takes precedence over the build setting.
    const infoPlistPath = path.join(mod.modRequest.platformProjectRoot, 'expo-sharing-extension/Info.plist');
    const infoPlist = fs.readFileSync(infoPlistPath, 'utf8');
    fs.writeFileSync(infoPlistPath, infoPlist.replace(/(?<=CFBundleDisplayName<\/key>\s*<string>)[^<]*/, config.name));
    return mod;
  });

/**
 * Corrects the share and widget plugins, so list it before them. expo-widgets always declares push notifications and
 * Live Activities, react-native-android-widget marks its description as untranslatable, and both iOS extensions show
 * their target's name to the user.
 */
module.exports = (config) =>
  withPlugins(config, [withoutPushEntitlement, withoutLiveActivities, withTranslatableDescription, withExtensionNames]);
