import type { KeyValueStore } from '@/services/storage/KeyValueStore';

export class MemoryKeyValueStore implements KeyValueStore {
  readonly values = new Map<string, string>();

  /** Returns the keys that belong to any user. */
  listUserKeys(): string[] {
    return [...this.values.keys()].filter((key) => key.startsWith('moonread/users/'));
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]) {
    return keys.map((key) => [key, this.values.get(key) ?? null] as const);
  }

  async setItem(key: string, value: string) {
    this.values.set(key, value);
  }

  async multiRemove(keys: readonly string[]) {
    keys.forEach((key) => this.values.delete(key));
  }
}
