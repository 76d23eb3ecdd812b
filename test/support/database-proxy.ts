import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** A loopback TCP proxy in front of PostgreSQL, which simulates a restart without affecting other clients. */
export interface DatabaseProxy {
  databaseUrl: string;
  /** Closes every connection, and each new one at once. */
  interrupt: () => void;
  resume: () => void;
  stop: () => Promise<void>;
}

export async function startDatabaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isInterrupted = false;

  function forward(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  const server = createServer({ noDelay: true }, (client) => {
    if (isInterrupted) return void client.destroy();
    const upstream = connect({ host: target.hostname, port: Number(target.port || 5432), noDelay: true });
    forward(client, upstream);
    forward(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  function interrupt(): void {
    isInterrupted = true;
    for (const socket of sockets) socket.destroy();
  }

  return {
    databaseUrl: proxyUrl.href,
    interrupt,
    resume: () => void (isInterrupted = false),
    async stop() {
      interrupt();
      await once(server.close(), 'close');
    },
  };
}
