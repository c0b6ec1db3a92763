import { randomBytes } from "node:crypto";
import { HttpError } from "@crewpost/core/api/errors";
import { clockRoutes } from "@crewpost/core/clock/routes";
import { ticketRoutes } from "@crewpost/core/tickets/routes";
import { punchWrite } from "../../features/clock/api/punchWrite";
import { buildQueryKey } from "../api/queryKeys";
import { createDraftStore } from "./createDraftStore";
import { createPersistentCache } from "./createPersistentCache";
import { createWriteQueue } from "./createWriteQueue";
import { createSession } from "../session/createSession";
import { QueryClient } from "@tanstack/react-query";
import { expect, test, vi } from "vitest";
import { createMemoryStorage } from "../../../test/createMemoryStorage";

vi.mock("expo-crypto", () => ({ getRandomBytes: randomBytes }));
vi.mock("../storage/secureStorage", async () => ({
  secureStorage: (await import("../../../test/createMemoryStorage")).createMemoryStorage()
}));

const queryKey = buildQueryKey(clockRoutes.listClockJobs, "org", "complete", { query: {} });
const response = { items: [], nextCursor: null };

async function openCache(storage, userId = "ana") {
  const queryClient = new QueryClient();
  const cache = createPersistentCache(storage, queryClient, () => userId);
  await cache.restoreEntries();
  await cache.waitForWrites();
  return { queryClient, cache };
}

async function storeResponse(storage, options = {}) {
  const { queryClient, cache } = await openCache(storage);
  queryClient.setQueryData(queryKey, response, options);
  await cache.waitForWrites();
  return storage;
}

test("a start restores the cache without writing it again", async () => {
  const storage = await storeResponse(createMemoryStorage());
  const setItem = vi.spyOn(storage, "setItem");
  expect((await openCache(storage)).queryClient.getQueryData(queryKey)).toEqual(response);
  expect(setItem).not.toHaveBeenCalled();
});

test("in full storage, what the clock needs replaces the other cached responses", async () => {
  const storage = createMemoryStorage();
  const { queryClient, cache } = await openCache({
    ...storage,
    async setItem(key, value) {
      if ((await storage.getAllKeys()).length > 0) throw new Error("quota exceeded");
      await storage.setItem(key, value);
    }
  });
  queryClient.setQueryData(buildQueryKey(ticketRoutes.listTickets, "org", "single", {}), response);
  queryClient.setQueryData(queryKey, response);
  await cache.waitForWrites();
  expect((await openCache(storage)).queryClient.getQueryData(queryKey)).toEqual(response);
});

test("a start as another user deletes the cache unread", async () => {
  const storage = await storeResponse(createMemoryStorage());
  expect((await openCache(storage, "luis")).queryClient.getQueryData(queryKey)).toBeUndefined();
  expect(await storage.getAllKeys()).toEqual([]);
});

test("sign-out also deletes what another browser tab has cached", async () => {
  const storage = createMemoryStorage();
  const { cache } = await openCache(storage);
  await storeResponse(storage);
  expect(await storage.getAllKeys()).toHaveLength(1);
  await cache.clearEntries();
  expect(await storage.getAllKeys()).toEqual([]);
});

test("a response cached before the clock was set back is not dated in the future", async () => {
  const storage = await storeResponse(createMemoryStorage(), { updatedAt: Date.now() + 86_400_000 });
  const { queryClient } = await openCache(storage);
  expect(queryClient.getQueryState(queryKey).dataUpdatedAt).toBeLessThanOrEqual(Date.now());
});

test("a restart keeps the session, and a new installation ignores the one left in the keychain", async () => {
  async function restoreUserId(storage) {
    const session = createSession(storage, vi.fn());
    await session.restoreSession();
    return session.store.getState().credentials?.userId;
  }
  const storage = createMemoryStorage();
  const session = createSession(storage, vi.fn());
  await session.startSession({ token: "token", userId: "ana" });
  session.selectOrganisation("org");
  expect(await restoreUserId(storage)).toBe("ana");
  expect(await restoreUserId(createMemoryStorage())).toBeUndefined();
});

test("a write that is discarded during its request is not stored again by the refusal", async () => {
  const storage = createMemoryStorage();
  const request = vi.fn().mockImplementationOnce(async () => {
    await queue.discardWrite("discarded");
    throw new HttpError(400, "invalid_input", "body is invalid");
  });
  const queue = createWriteQueue({ storage, apiClient: { request }, definitions: [punchWrite] });
  for (const id of ["discarded", "accepted"])
    await queue.enqueueWrite(punchWrite, { body: { id } }, { userId: "ana", orgId: "org" });
  queue.setSender({ userId: "ana", orgIds: ["org"] });
  await expect.poll(() => request.mock.calls).toHaveLength(2);
  expect(await storage.getItem("crewpost.queue.discarded")).toBeNull();
});

test("a draft follows another browser tab's change and deletion, and the other drafts stay", async () => {
  const storage = createMemoryStorage();
  const [drafts, otherTabDrafts] = [createDraftStore(storage), createDraftStore(storage)];
  const buildDraft = (value) => ({
    id: "id",
    formatVersion: 1,
    updatedAt: "2027-01-05T18:00:00.000Z",
    value
  });
  const listValues = () => Object.values(drafts.store.getState().drafts).map(({ value }) => value);
  await drafts.setDraft("crewpost.draft.a", buildDraft("untouched"));
  await drafts.setDraft("crewpost.draft.b", buildDraft("original"));

  await otherTabDrafts.setDraft("crewpost.draft.b", buildDraft("changed"));
  await drafts.restoreDrafts("crewpost.draft.b");
  expect(listValues()).toEqual(["untouched", "changed"]);
  await otherTabDrafts.setDraft("crewpost.draft.b", null);
  await drafts.restoreDrafts("crewpost.draft.b");
  expect(listValues()).toEqual(["untouched"]);
});
