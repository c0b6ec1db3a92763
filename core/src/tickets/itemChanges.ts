interface Identified {
  id: string;
}

export interface ItemChanges<Item extends Identified> {
  added?: Item[];
  /** Each holds only the fields that changed. */
  changed?: (Partial<Item> & Identified)[];
  removedIds?: string[];
}

export function omitEmptyList<Value>(values: Value[]): Value[] | undefined {
  return values.length > 0 ? values : undefined;
}

/** Returns undefined when the lists hold equal items. */
export function diffItems<Item extends Identified>(
  originalItems: readonly Item[],
  editedItems: readonly Item[]
): ItemChanges<Item> | undefined {
  const unmatchedItems = new Map(originalItems.map((item) => [item.id, item]));
  const added: Item[] = [];
  const changed: (Partial<Item> & Identified)[] = [];
  for (const item of editedItems) {
    const original = unmatchedItems.get(item.id);
    unmatchedItems.delete(item.id);
    const entries = Object.entries(item).filter(([key, value]) => value !== original?.[key as keyof Item]);
    if (!original) added.push(item);
    else if (entries.length > 0)
      changed.push({ ...(Object.fromEntries(entries) as Partial<Item>), id: item.id });
  }
  if (added.length + changed.length + unmatchedItems.size === 0) return undefined;
  return {
    added: omitEmptyList(added),
    changed: omitEmptyList(changed),
    removedIds: omitEmptyList([...unmatchedItems.keys()])
  };
}

/** Idempotent. A change does not restore an item that another edit removed. */
export function applyItemChanges<Item extends Identified>(
  items: readonly Item[],
  { added = [], changed = [], removedIds = [] }: ItemChanges<Item> = {}
): Item[] {
  return [...items, ...added.filter(({ id }) => !items.some((item) => item.id === id))]
    .filter(({ id }) => !removedIds.includes(id))
    .map((item) => ({ ...item, ...changed.find(({ id }) => id === item.id) }));
}

/** The items that the changes alter or remove. */
export function selectEditedItems<Item extends Identified>(
  items: readonly Item[],
  { changed = [], removedIds = [] }: ItemChanges<Item> = {}
): Item[] {
  return items.filter((item) => removedIds.includes(item.id) || changed.some(({ id }) => id === item.id));
}
