/** Calls a slow function only once for the same values. */
export function remembered<Values extends unknown[], Result>(work: (...values: Values) => Result) {
  const results = new Map<string, Result>();
  return (...values: Values) => {
    const key = JSON.stringify(values);
    if (!results.has(key)) results.set(key, work(...values));
    return results.get(key)!;
  };
}
