const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Takes back the push entitlement that expo-notifications adds: every notice
 * here is local. Plugins run last to first, so list this one before it.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitled) => {
    delete entitled.modResults['aps-environment'];
    return entitled;
  });
