import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** A TCP proxy in front of PostgreSQL, with which a test can cause an outage without stopping the shared server. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let isOnline = true;

  const proxy = createServer((socket) => {
    if (!isOnline) return void socket.resetAndDestroy();
    const upstream = connect(target);
    sockets.add(socket).add(upstream);
    pipeline(socket, upstream, socket, () => [socket, upstream].forEach((end) => sockets.delete(end)));
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  function goOffline() {
    isOnline = false;
    for (const socket of sockets) socket.destroy();
  }
  onTestFinished(() => {
    goOffline();
    proxy.close();
  });

  const credentials = [user, password].filter(Boolean).map(encodeURIComponent).join(':');
  return {
    url: `postgresql://${credentials}@127.0.0.1:${proxy.address().port}/${database}`,
    goOffline,
    /** Keeps the current connections open but forwards nothing more on them. */
    stallConnections: () => sockets.forEach((socket) => socket.unpipe().pause()),
    goOnline: () => void (isOnline = true),
  };
}
