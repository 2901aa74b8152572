import {createServer} from 'node:http';

import sirv from 'sirv';

/** Serves a web build on loopback. Port 0 takes any free port. */
export function serveFolder(folder, port = 0) {
  const server = createServer(
    sirv(folder, {single: true, etag: true, dotfiles: true}),
  );
  return new Promise(resolve =>
    server.listen(port, '127.0.0.1', () =>
      resolve({
        url: `http://localhost:${server.address().port}`,
        close: () => {
          server.close();
          server.closeAllConnections();
        },
      }),
    ),
  );
}
