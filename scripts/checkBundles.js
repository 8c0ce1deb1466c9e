// Exports the Android and iOS release bundles, and fails if either holds anything of dev/ or test/.
const fs = require('node:fs');
const path = require('node:path');
const { runExpo } = require('./expo.js');

const folder = path.join(__dirname, '..', 'dist', 'phones');
const platforms = ['android', 'ios'];
// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

function readExported(file) {
  return JSON.parse(fs.readFileSync(path.join(folder, file), 'utf8'));
}

function megabytes(files) {
  const bytes = [...new Set(files)].reduce(
    (sum, file) => sum + fs.statSync(path.join(folder, file)).size,
    0,
  );
  return `${(bytes / 1e6).toFixed(2)} MB`;
}

const chosen = platforms.flatMap((platform) => ['--platform', platform]);
runExpo('', ['export', ...chosen, ...bytecode, '--source-maps', '--output-dir', folder]);

for (const platform of platforms) {
  const { bundle, assets } = readExported('metadata.json').fileMetadata[platform];
  const ours = readExported(`${bundle}.map`).sources.filter(
    (source) => !source.includes('node_modules'),
  );
  const strays = ours.filter((source) => /^\/?(dev|test)\//.test(source));
  // If this is missing, the paths are not in the form that the line above looks for.
  if (!ours.some((source) => /^\/?src\/device\/purchases\.js$/.test(source))) {
    throw new Error(`The ${platform} source map does not list the app's own Billing.`);
  }
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);
  console.log(
    `${platform}: ${ours.length} modules of ours, none from dev/ or test/. ` +
      `Bundle ${megabytes([bundle])}, assets ${megabytes(assets.map((asset) => asset.path))}.`,
  );
}
