// A body or draft refers to a file by holding its id anywhere, so no feature has to list its file fields.

const uuidPattern = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

export function collectIds(value: unknown): Set<string> {
  return new Set(JSON.stringify(value ?? null).match(uuidPattern));
}

/** A copy of `value` in which arrays omit `fileId`, and any other member that held it is null. */
export function removeFileReference(value: unknown, fileId: string): unknown {
  return JSON.parse(
    JSON.stringify(value, (_key, member: unknown) => {
      if (Array.isArray(member)) return member.filter((item) => item !== fileId);
      return member === fileId ? null : member;
    })
  );
}
