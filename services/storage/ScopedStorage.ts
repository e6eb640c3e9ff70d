import { z } from 'zod';

import { logError } from '@/services/logError';

import type { KeyValueStore } from './KeyValueStore';

/** Increase it, and migrate older values in `parseValue`, when a stored shape changes incompatibly. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), value: z.unknown() });

function parseValue<T>(key: string, text: string | null, schema: z.ZodType<T>): T | null {
  if (text === null) return null;
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
  } catch (error) {
    logError(`Reading the stored value "${key}"`, error);
    return null;
  }
}

/** Versioned JSON values under one key prefix. A value that fails its schema is read as absent. */
export class ScopedStorage {
  constructor(
    private readonly store: KeyValueStore,
    private readonly prefix: string,
  ) {}

  createScope(name: string): ScopedStorage {
    return new ScopedStorage(this.store, `${this.prefix}${name}/`);
  }

  async read<T>(key: string, schema: z.ZodType<T>): Promise<T | null> {
    const [entry] = await this.store.multiGet([this.prefix + key]);
    return parseValue(key, entry?.[1] ?? null, schema);
  }

  async readAll<T>(schema: z.ZodType<T>): Promise<T[]> {
    const keys = await this.listKeys();
    const entries = keys.length > 0 ? await this.store.multiGet(keys) : [];
    return entries.map(([key, text]) => parseValue(key, text, schema)).filter((value) => value !== null);
  }

  write(key: string, value: unknown): Promise<void> {
    return this.store.setItem(this.prefix + key, JSON.stringify({ version: FORMAT_VERSION, value }));
  }

  remove(key: string): Promise<void> {
    return this.store.multiRemove([this.prefix + key]);
  }

  async clear(): Promise<void> {
    const keys = await this.listKeys();
    if (keys.length > 0) await this.store.multiRemove(keys);
  }

  async listScopeNames(): Promise<string[]> {
    const names = (await this.listKeys()).flatMap((key) => key.slice(this.prefix.length).split('/', 1));
    return [...new Set(names)];
  }

  private async listKeys(): Promise<string[]> {
    return (await this.store.getAllKeys()).filter((key) => key.startsWith(this.prefix));
  }
}

/** Returns the storage for values that belong to the device, whoever is signed in. */
export function createDeviceStorage(store: KeyValueStore): ScopedStorage {
  return new ScopedStorage(store, 'moonread/device/');
}

function createUsersStorage(store: KeyValueStore): ScopedStorage {
  return new ScopedStorage(store, 'moonread/users/');
}

export function createUserStorage(store: KeyValueStore, uid: string): ScopedStorage {
  return createUsersStorage(store).createScope(uid);
}

/** Returns the uid of each user who has values on this device. */
export function listStoredUids(store: KeyValueStore): Promise<string[]> {
  return createUsersStorage(store).listScopeNames();
}
