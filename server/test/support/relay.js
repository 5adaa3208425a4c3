import { once } from 'node:events';
import net from 'node:net';

/** A network in front of the test database at `databaseUrl` that can be broken. Connect to its `url`. */
export async function startRelay(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  let down = false;
  let trap;

  const server = net.createServer((near) => {
    if (down) return near.destroy();
    const far = net.connect({ host: hostname, port, noDelay: true });
    for (const [socket, other] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(socket);
      socket.on('error', () => {});
      socket.on('close', () => sockets.delete(socket) && other.destroy());
    }
    far.pipe(near.setNoDelay());
    near.on('data', (bytes) => {
      if (!trap || !bytes.includes('commit\0')) return far.write(bytes);
      const spring = trap;
      trap = undefined;
      spring({
        /** The database never hears the commit. */
        cutBefore: () => near.destroy(),
        /** The database commits, and its answer is lost. */
        cutAfter: () =>
          far
            .unpipe()
            .once('data', () => near.destroy())
            .resume()
            .write(bytes),
      });
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function cutAll() {
    down = true;
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: Object.assign(new URL(databaseUrl), { port: server.address().port }).href,
    /** Holds back the next commit, for good unless one of the cuts that it gives is made. */
    nextCommit: () => new Promise((resolve) => (trap = resolve)),
    cutAll,
    mend: () => (down = false),
    close() {
      cutAll();
      server.close();
    },
  };
}
