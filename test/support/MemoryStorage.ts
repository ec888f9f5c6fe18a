import type { KeyValueStorage } from "../../src/storage/KeyValueStorage";

export class MemoryStorage implements KeyValueStorage {
  readonly items: Map<string, string>;
  isFull = false;

  constructor(items: Record<string, string> = {}) {
    this.items = new Map(Object.entries(items));
  }

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    if (this.isFull) throw new Error("database or disk is full");
    this.items.set(key, value);
  }

  async removeItem(key: string) {
    this.items.delete(key);
  }
}
