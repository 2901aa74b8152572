const {withEntitlementsPlist} = require('expo/config-plugins');

// expo-notifications adds the push entitlement, but every reminder is local.
// Mods run last to first, so this plugin stays first in app.json.
module.exports = config =>
  withEntitlementsPlist(config, mod => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
