const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the remote push entitlement that expo-notifications adds. The app sends only local
 * alerts, and a free Apple team cannot sign that entitlement.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
