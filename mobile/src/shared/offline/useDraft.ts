import { type SetStateAction, useLayoutEffect, useMemo, useRef } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useServices } from "../services";
import { useMembership } from "../session/useMembership";
import { draftKeyPrefix, type StoredDraft } from "./createDraftStore";

export type Draft<Value> = Omit<StoredDraft, "value"> & { value: Value };

interface DraftDefinition<Value> {
  kind: string;
  formatVersion: number;
  hasCurrentFormat(draft: StoredDraft | undefined): draft is Draft<Value>;
}

interface DraftActions<Value> {
  /** A failed save is shown in the banner, and the value stays in memory. */
  saveDraft(action: SetStateAction<Value>): Promise<void>;
  deleteDraft(): Promise<void>;
}

/** An incompatible change to `Value` needs a new `formatVersion`. Drafts in another version stay on disk, unread. */
export function defineDraft<Value>(kind: string, formatVersion: number): DraftDefinition<Value> {
  return {
    kind,
    formatVersion,
    hasCurrentFormat: (draft): draft is Draft<Value> => draft?.formatVersion === formatVersion
  };
}

function useKeyPrefix(kind: string): string {
  const { userId, orgId } = useMembership();
  return `${draftKeyPrefix}${userId}.${orgId}.${kind}.`;
}

/** State that is saved on every change, and survives restart and sign-out. The actions keep their identity. */
export function useDraft<Value>(
  { kind, formatVersion, hasCurrentFormat }: DraftDefinition<Value>,
  id: string,
  initialValue: NoInfer<Value>
): DraftActions<Value> & { value: Value } {
  const { store, setDraft } = useServices().drafts;
  const key = useKeyPrefix(kind) + id;
  const draft = useStore(store, ({ drafts }) => drafts[key]);
  const initialValueRef = useRef(initialValue);
  useLayoutEffect(() => {
    initialValueRef.current = initialValue;
  });

  const actions = useMemo<DraftActions<Value>>(
    () => ({
      saveDraft(action) {
        const currentDraft = store.getState().drafts[key];
        const currentValue = hasCurrentFormat(currentDraft) ? currentDraft.value : initialValueRef.current;
        const value = action instanceof Function ? action(currentValue) : action;
        return setDraft(key, { id, formatVersion, updatedAt: new Date().toISOString(), value });
      },
      deleteDraft: () => setDraft(key, null)
    }),
    [store, setDraft, key, id, formatVersion, hasCurrentFormat]
  );
  return { ...actions, value: hasCurrentFormat(draft) ? draft.value : initialValue };
}

/** The current member's drafts of one kind, newest first. */
export function useDrafts<Value>({ kind, hasCurrentFormat }: DraftDefinition<Value>): Draft<Value>[] {
  const keyPrefix = useKeyPrefix(kind);
  return useStore(
    useServices().drafts.store,
    useShallow(({ drafts }) =>
      Object.entries(drafts)
        .flatMap(([key, draft]) => (key.startsWith(keyPrefix) && hasCurrentFormat(draft) ? [draft] : []))
        .sort((left, right) => right.updatedAt.localeCompare(left.updatedAt))
    )
  );
}
