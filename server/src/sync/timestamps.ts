/** The `updatedAt` of a server-side write that must beat every earlier edit of the record. */
export function createNewerTimestamp(previousUpdatedAt: string, nowMs = Date.now()): string {
  return new Date(Math.max(nowMs, Date.parse(previousUpdatedAt) + 1)).toISOString();
}

// `toISOString` has a fixed width, so its results compare as strings.

export function getEarlier(first: string, second: string): string {
  return first < second ? first : second;
}

export function getLater(first: string, second: string): string {
  return first > second ? first : second;
}
