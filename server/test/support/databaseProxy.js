import {once} from 'node:events';
import net from 'node:net';
import noop from 'lodash-es/noop.js';
import pg from 'pg';

const connectToDatabase = databaseUrl => {
  const {host, port} = new pg.Client(databaseUrl);
  return host.startsWith('/')
    ? net.connect(`${host}/.s.PGSQL.${port}`)
    : net.connect(port, host);
};

/** A TCP proxy in front of the test database, with switches for network faults. */
export const startDatabaseProxy = async databaseUrl => {
  const sockets = new Set();
  const proxy = {
    /** Accepts connections and forwards nothing, like a host that has frozen. */
    isUnresponsive: false,
    dropConnections: () => sockets.forEach(socket => socket.destroy()),
  };

  const forwardData = (source, target) => {
    sockets.add(source);
    source.on('data', chunk => proxy.isUnresponsive || target.write(chunk));
    source.on('close', () => target.destroy());
    source.on('error', noop);
  };

  const server = net.createServer(clientSocket => {
    const databaseSocket = connectToDatabase(databaseUrl);
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;
  url.searchParams.delete('host');
  return Object.assign(proxy, {
    url: url.href,
    stop: () => {
      server.close();
      proxy.dropConnections();
    },
  });
};
