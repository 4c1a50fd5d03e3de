/** Returns the value cached under `key`, after computing it if it is missing. */
export type LruCache<Value> = (key: string, computeValue: () => Promise<Value>) => Promise<Value>;

export function createLruCache<Value>(maxSize: number): LruCache<Value> {
  const values = new Map<string, Value>();
  return async (key, computeValue) => {
    const value = values.get(key) ?? (await computeValue());
    // A Map iterates in insertion order, so its first key is the least recently used.
    values.delete(key);
    values.set(key, value);
    const [oldestKey = key] = values.keys();
    if (values.size > maxSize) values.delete(oldestKey);
    return value;
  };
}
