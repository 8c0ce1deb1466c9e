// A plain static server for an exported build: `node dev/prepared/serve.js FOLDER PORT`.
import { createServer } from 'node:http';
import sirv from 'sirv';

const [folder, port] = process.argv.slice(2);
const server = createServer(sirv(folder, { single: true, dev: true }));
server.listen(Number(port), '127.0.0.1', () =>
  console.log(`http://127.0.0.1:${server.address().port}`),
);
