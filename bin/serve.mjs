import {once} from 'node:events';
import {createServer} from 'node:http';
import {fileURLToPath} from 'node:url';
import sirv from 'sirv';

const HOST = '127.0.0.1';

export const serveApp = async port => {
  const dist = fileURLToPath(new URL('../dist', import.meta.url));
  const server = createServer(sirv(dist, {dev: true, etag: true}));
  await once(server.listen(port, HOST), 'listening');
  return {
    url: `http://${HOST}:${server.address().port}/`,
    close: () => server.close().closeAllConnections(),
  };
};
