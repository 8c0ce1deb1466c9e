// How the browser tests, the benchmark and the artwork script start Chromium.
import { existsSync } from 'node:fs';
import path from 'node:path';

function onPath(names) {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) => names.map((name) => path.join(folder, name)))
    .find((file) => existsSync(file));
}

/** Uses `CHROMIUM_PATH`, then a Chromium on PATH, then the one Playwright installs. */
export const chromiumOptions = {
  executablePath:
    process.env.CHROMIUM_PATH ?? onPath(['chromium', 'chromium-browser', 'google-chrome']),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
};
