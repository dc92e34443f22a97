export function memoryStorage() {
  const rows = new Map<string, string>();
  return {
    rows,
    getItem: async (key: string) => rows.get(key) ?? null,
    setItem: async (key: string, value: string) => void rows.set(key, value),
    removeItem: async (key: string) => void rows.delete(key),
    getAllKeys: async () => [...rows.keys()],
    multiGet: async (keys: readonly string[]) =>
      keys.map((key): [string, string | null] => [key, rows.get(key) ?? null]),
    multiRemove: async (keys: readonly string[]) => keys.forEach((key) => rows.delete(key)),
    /** Every key and value, for checking what is left on a phone. */
    dump: () => JSON.stringify([...rows]),
  };
}
