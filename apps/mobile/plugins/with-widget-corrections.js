const { withEntitlementsPlist, withInfoPlist, withPlugins, withStringsXml } = require('expo/config-plugins');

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

/**
 * expo-widgets always declares push notifications and Live Activities, which the app does not use, and
 * react-native-android-widget marks its description as untranslatable. List this plugin before both.
 */
module.exports = (config) =>
  withPlugins(config, [withoutPushEntitlement, withoutLiveActivities, withTranslatableDescription]);
