type TimestampClass = new (seconds: number, nanoseconds: number) => { toDate(): Date };

/** A copy of stored data in which each Firestore timestamp is a plain date. */
export function withDates(value: unknown, Timestamp: TimestampClass): unknown {
  if (typeof value !== 'object' || value === null || value instanceof Date) return value;
  if (value instanceof Timestamp) return value.toDate();
  if (Array.isArray(value)) return value.map((item) => withDates(item, Timestamp));
  return Object.fromEntries(
    Object.entries(value).map(([field, inner]) => [field, withDates(inner, Timestamp)]),
  );
}
