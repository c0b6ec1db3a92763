import {
  heartbeatIntervalMs,
  realtimePath,
  revokedCloseCode,
  type SocketMessage,
  socketMessageSchema
} from "@crewpost/core/api/realtime";
import { calculateRetryDelayMs, defaultBackoffLimits } from "../offline/queuePolicy";

/** The first change refetches at once; those that follow within this time are merged into one refetch. */
const changeThrottleMs = 700;

interface RealtimeOptions {
  apiUrl: string;
  handshake: { token: string; orgId: string; installationId: string };
  /** The client may have missed changes, or lost its access: refetch everything. */
  onResync(): void;
  onChange(topicNames: string[]): void;
  onPush(push: SocketMessage & { type: "push" }): void;
}

/** Keeps a socket open until the returned function is called. */
export function connectRealtime({
  apiUrl,
  handshake,
  onResync,
  onChange,
  onPush
}: RealtimeOptions): () => void {
  const changedTopics = new Set<string>();
  let socket: WebSocket;
  let failureCount = 0;
  let throttleTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function flushChanges(): void {
    throttleTimer = changedTopics.size > 0 ? setTimeout(flushChanges, changeThrottleMs) : undefined;
    if (changedTopics.size > 0) onChange([...changedTopics]);
    changedTopics.clear();
  }

  function closeSocket(): void {
    clearTimeout(reconnectTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  /** Every message postpones the reconnect, so it also replaces a socket that went silent without closing. */
  function scheduleReconnect(delayMs = 2.5 * heartbeatIntervalMs): void {
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(() => {
      closeSocket();
      openSocket();
    }, delayMs);
  }

  function handleMessage(message: SocketMessage | undefined): void {
    failureCount = 0;
    scheduleReconnect();
    if (message?.type === "ready") onResync();
    if (message?.type === "push") onPush(message);
    if (message?.type === "change") {
      for (const topic of message.topics) changedTopics.add(topic);
      if (!throttleTimer) flushChanges();
    }
  }

  function openSocket(): void {
    socket = new WebSocket(apiUrl.replace(/^http/, "ws") + realtimePath);
    socket.onopen = () => socket.send(JSON.stringify(handshake));
    socket.onmessage = ({ data }) => handleMessage(socketMessageSchema.safeParse(JSON.parse(data)).data);
    socket.onclose = ({ code }) => {
      if (code === revokedCloseCode) onResync();
      scheduleReconnect(calculateRetryDelayMs(++failureCount, defaultBackoffLimits));
    };
    scheduleReconnect();
  }

  openSocket();
  return () => {
    clearTimeout(throttleTimer);
    closeSocket();
  };
}
