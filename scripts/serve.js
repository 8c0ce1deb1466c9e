// `npm start` and `npm run demo`: one server for the browser and for a phone on the same network.
const { runExpo } = require('./expo.js');

const [build, ...options] = process.argv.slice(2);
runExpo(build, ['start', ...options]);
