import { HttpError } from "@crewpost/core/api/errors";
import {
  heartbeatIntervalMs,
  realtimePath,
  revokedCloseCode,
  socketHandshakeSchema,
  type SocketMessage
} from "@crewpost/core/api/realtime";
import fastifyWebsocket, { type WebSocket } from "@fastify/websocket";
import type { FastifyInstance } from "fastify";
import { authenticateToken, type Caller } from "../authorization/authenticateToken";
import type { ServerDependencies } from "../dependencies";
import type { BusMessage } from "./busMessages";
import { selectSocketMessages } from "./selectSocketMessages";

const handshakeTimeoutMs = 10_000;
const tryAgainCloseCode = 1013;

/** Tokens expire and shifts change a member's scope without an event, so sockets also authenticate on a timer. */
const reauthenticationIntervalMs = 15 * 60_000;

interface Connection {
  socket: WebSocket;
  token: string;
  orgId: string;
  caller: Caller;
}

function sendMessage(socket: WebSocket, message: SocketMessage): void {
  socket.send(JSON.stringify(message));
}

function closeWithError(socket: WebSocket, error: unknown): void {
  if (error instanceof HttpError) socket.close(revokedCloseCode, error.code);
  else socket.close(tryAgainCloseCode);
}

function needsRevalidation(message: BusMessage, { orgId, caller }: Connection): boolean {
  return (
    message.kind === "revalidate" &&
    (message.orgId ?? orgId) === orgId &&
    (message.userId ?? caller.user.id) === caller.user.id
  );
}

/** Ends a socket whose peer stopped answering pings. Clients cannot observe pings, so they also get a message. */
function startHeartbeat(socket: WebSocket): NodeJS.Timeout {
  let isAwaitingPong = false;
  socket.on("pong", () => (isAwaitingPong = false));
  return setInterval(() => {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = true;
    socket.ping();
    sendMessage(socket, { type: "heartbeat" });
  }, heartbeatIntervalMs);
}

export async function serveRealtime(app: FastifyInstance, dependencies: ServerDependencies): Promise<void> {
  const connections = new Set<Connection>();

  async function reauthenticateConnection(connection: Connection, shouldRefetch: boolean): Promise<void> {
    try {
      connection.caller = await authenticateToken(dependencies, connection.token, connection.orgId);
      if (shouldRefetch) sendMessage(connection.socket, { type: "ready" });
    } catch (error) {
      closeWithError(connection.socket, error);
    }
  }

  async function acceptConnection(socket: WebSocket, handshakeJson: string): Promise<void> {
    const { token, orgId, installationId } = socketHandshakeSchema.parse(JSON.parse(handshakeJson));
    const caller = await authenticateToken(dependencies, token, orgId);
    if (socket.readyState !== socket.OPEN) return;
    const connection = { socket, token, orgId, caller };
    const timers = [
      startHeartbeat(socket),
      setInterval(reauthenticateConnection, reauthenticationIntervalMs, connection, false)
    ];
    connections.add(connection);
    socket.on("close", () => {
      connections.delete(connection);
      timers.forEach(clearInterval);
    });
    await dependencies.pushGateway.register(installationId, caller.user.id);
    sendMessage(socket, { type: "ready" });
  }

  dependencies.eventBus.subscribe((messages) => {
    for (const connection of connections) {
      const { user, member } = connection.caller;
      if (!member) continue;
      for (const message of selectSocketMessages(messages, user.id, member))
        sendMessage(connection.socket, message);
      if (messages.some((message) => needsRevalidation(message, connection)))
        void reauthenticateConnection(connection, true);
    }
  });

  await app.register(fastifyWebsocket, {
    options: { maxPayload: 1024 },
    // The default waits for each client's close frame, which a phone without signal never sends.
    preClose(done) {
      for (const socket of this.websocketServer.clients) socket.terminate();
      this.websocketServer.close(() => done());
    }
  });
  app.get(realtimePath, { websocket: true }, (socket) => {
    const handshakeTimer = setTimeout(() => socket.terminate(), handshakeTimeoutMs);
    socket.once("close", () => clearTimeout(handshakeTimer));
    socket.once("message", (data) => {
      clearTimeout(handshakeTimer);
      acceptConnection(socket, data.toString()).catch((error) => closeWithError(socket, error));
    });
  });
}
