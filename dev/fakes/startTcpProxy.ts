import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";
import pg from "pg";

export interface TcpProxy {
  /** The target's URL with the proxy's host and port. */
  url: string;
  /** Destroys every open connection and returns how many there were. */
  cutConnections(): number;
  /** While false, every connection is cut as soon as it opens. */
  setAvailable(isAvailable: boolean): void;
  close(): Promise<void>;
}

function getTargetAddress(targetUrl: string): { host: string; port: number } {
  const { protocol, hostname, port } = new URL(targetUrl);
  if (!protocol.startsWith("postgres")) return { host: hostname, port: Number(port) };
  // pg fills in what the URL leaves out, from PGPORT and its defaults.
  const client = new pg.Client(targetUrl);
  return { host: client.host, port: client.port };
}

/** A loopback proxy in front of a PostgreSQL or SMTP URL, for injecting connection failures. */
export async function startTcpProxy(targetUrl: string): Promise<TcpProxy> {
  const targetAddress = getTargetAddress(targetUrl);
  const clientSockets = new Set<Socket>();
  let isProxyAvailable = true;

  const server = createServer({ noDelay: true }, (clientSocket) => {
    if (!isProxyAvailable) return void clientSocket.destroy();
    const targetSocket = connect({ ...targetAddress, noDelay: true });
    const destroyConnection = (): void => {
      clientSockets.delete(clientSocket);
      clientSocket.destroy();
      targetSocket.destroy();
    };
    clientSockets.add(clientSocket);
    for (const socket of [clientSocket, targetSocket])
      socket.on("error", destroyConnection).on("close", destroyConnection);
    clientSocket.pipe(targetSocket).pipe(clientSocket);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  function cutConnections(): number {
    const connectionCount = clientSockets.size;
    clientSockets.forEach((socket) => socket.destroy());
    return connectionCount;
  }

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: url.href,
    cutConnections,
    setAvailable(isAvailable) {
      isProxyAvailable = isAvailable;
      if (!isAvailable) cutConnections();
    },
    async close() {
      cutConnections();
      await once(server.close(), "close");
    }
  };
}
