/** Where a fake keeps its data: memory in Jest, and the browser's storage in the preview. */
export interface KeyValueStore<Value> {
  getValue(key: string): Promise<Value | undefined>;
  setValue(key: string, value: Value): Promise<void>;
  listKeys(): Promise<string[]>;
  deleteKeys(keys: readonly string[]): Promise<void>;
}

export function createMemoryStore<Value>(): KeyValueStore<Value> {
  const values = new Map<string, Value>();
  return {
    getValue: async (key) => values.get(key),
    setValue: async (key, value) => void values.set(key, value),
    listKeys: async () => [...values.keys()],
    deleteKeys: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}
