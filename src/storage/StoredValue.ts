import type { KeyValueStorage } from "./KeyValueStorage";

/** One JSON value under one storage key. */
export class StoredValue<Value> {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
  ) {}

  /** Returns null if the value is missing or is not valid JSON. */
  async read(): Promise<Value | null> {
    const json = await this.storage.getItem(this.key);
    if (json === null) return null;
    try {
      return JSON.parse(json) as Value;
    } catch {
      return null;
    }
  }

  write(value: Value): Promise<void> {
    return this.storage.setItem(this.key, JSON.stringify(value));
  }

  remove(): Promise<void> {
    return this.storage.removeItem(this.key);
  }
}
