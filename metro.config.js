// Metro. With QALAMDAN_BUILD set, the files listed in dev/wiring.json stand in for the app's own.
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');

const build = process.env.QALAMDAN_BUILD;
if (build) {
  const wiring = require('./dev/wiring.json');
  const standIns = new Map(
    Object.entries({ ...wiring.local, ...wiring[build] }).map((pair) =>
      pair.map((file) => path.join(__dirname, file)),
    ),
  );
  config.resolver.resolveRequest = (context, name, platform) => {
    const resolved = context.resolveRequest(context, name, platform);
    const filePath = standIns.get(resolved.filePath);
    return filePath && filePath !== context.originModulePath ? { ...resolved, filePath } : resolved;
  };
}

module.exports = config;
