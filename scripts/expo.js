// Runs Expo's command line without asking anything of Expo's servers.
const { spawnSync } = require('node:child_process');
const path = require('node:path');

const noDisplay =
  process.platform === 'linux' && !process.env.DISPLAY && !process.env.WAYLAND_DISPLAY;

/** `build` is one named in dev/wiring.json, or '' for a release. Exits if Expo fails. */
function runExpo(build, args, stdio = 'inherit') {
  const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: path.join(__dirname, '..'),
    stdio,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...(noDisplay && { EXPO_UNSTABLE_HEADLESS: '1' }),
      ...process.env,
      QALAMDAN_BUILD: build,
    },
  });
  if (status !== 0) process.exit(status ?? 1);
}

module.exports = { runExpo };
