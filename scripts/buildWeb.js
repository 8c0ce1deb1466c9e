// Exports the optimised web app to dist/web, or a build named in dev/wiring.json to dist/<build>.
const { runExpo } = require('./expo.js');

const [build = ''] = process.argv.slice(2);
runExpo(
  build,
  ['export', '--platform', 'web', '--output-dir', `dist/${build || 'web'}`],
  ['ignore', 2, 2],
);
