// A config plugin for an app with no server: no push entitlement, and the internet only for Metro.
const fs = require('node:fs');
const path = require('node:path');
const { AndroidConfig, withDangerousMod, withEntitlementsPlist } = require('expo/config-plugins');

const { Manifest, Permissions } = AndroidConfig;

// expo-notifications adds this for everyone. Mods run last to first, so app.json lists us before it.
function dropPush(config) {
  delete config.modResults['aps-environment'];
  return config;
}

// app.json blocks INTERNET in the main manifest, which a debug build's own manifest outranks.
async function letDebugReachMetro(config) {
  const sources = path.join(config.modRequest.platformProjectRoot, 'app', 'src');
  for (const variant of fs.readdirSync(sources).filter((name) => name.startsWith('debug'))) {
    const file = path.join(sources, variant, 'AndroidManifest.xml');
    const manifest = await Manifest.readAndroidManifestAsync(file);
    Permissions.ensurePermission(manifest, 'android.permission.INTERNET');
    await Manifest.writeAndroidManifestAsync(file, manifest);
  }
  return config;
}

module.exports = function withoutServers(config) {
  return withDangerousMod(withEntitlementsPlist(config, dropPush), ['android', letDebugReachMetro]);
};
