/** Lower-cases `text` and removes its accents, for searching. The SQL function `fold_text` is its counterpart. */
export function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

/** Returns the items whose text contains every word of `searchText`, ignoring case and accents. */
export function filterBySearch<Item>(
  items: readonly Item[],
  searchText: string,
  getText: (item: Item) => string
): Item[] {
  const words = foldText(searchText).split(/\s+/).filter(Boolean);
  if (words.length === 0) return [...items];
  return items.filter((item) => {
    const foldedText = foldText(getText(item));
    return words.every((word) => foldedText.includes(word));
  });
}

/** JSON with sorted keys and without null members, so that equal content hashes equally across releases. */
export function serializeCanonically(value: unknown): string {
  return JSON.stringify(value, (_key, member: unknown) =>
    member && typeof member === "object" && !Array.isArray(member)
      ? Object.fromEntries(
          Object.entries(member)
            .filter(([, entry]) => entry !== null)
            .sort(([left], [right]) => (left < right ? -1 : 1))
        )
      : member
  );
}

export function convertToSnakeCase(camelCaseName: string): string {
  return camelCaseName.replace(/[A-Z]/g, "_$&").toLowerCase();
}
