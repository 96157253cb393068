import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A way to PostgreSQL, on loopback, that can be cut and restored. */
export async function openDatabaseLine(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const connections = new Set();
  let isCut = false;

  const relay = createServer(near => {
    if (isCut) return near.destroy();
    const far = connect(Number(port || 5432), hostname);

    for (const [one, other] of [
      [near, far],
      [far, near],
    ]) {
      connections.add(one);
      one
        .on('error', () => other.destroy())
        .on('close', () => other.destroy())
        .pipe(other);
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${relay.address().port}` }).href,
    cut() {
      isCut = true;
      connections.forEach(connection => connection.destroy());
    },
    restore: () => (isCut = false),
    close: () => relay.close(),
  };
}
