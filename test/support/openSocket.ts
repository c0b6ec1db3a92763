import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { realtimePath } from "@crewpost/core/api/realtime";
import { onTestFinished } from "vitest";
import WebSocket from "ws";
import { waitUntil } from "./waitUntil";

/** Opens an authenticated realtime socket that collects its messages until the test ends. */
export async function openSocket(serverUrl: string, { token, orgId }: { token: string; orgId: string }) {
  const socket = new WebSocket(serverUrl.replace("http", "ws") + realtimePath);
  onTestFinished(() => socket.terminate());
  const connection = {
    messages: [],
    closeCode: null,
    listTopics: () => connection.messages.flatMap((message) => message.topics ?? [])
  };
  socket.on("message", (data) => connection.messages.push(JSON.parse(data.toString())));
  socket.on("close", (code) => (connection.closeCode = code));
  await once(socket, "open");
  socket.send(JSON.stringify({ token, orgId, installationId: randomUUID() }));
  await waitUntil(
    () => connection.messages.some(({ type }) => type === "ready") || connection.closeCode,
    "the socket handshake"
  );
  return connection;
}
