import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import {
  createMigrate,
  persistReducer,
  type MigrationManifest,
  type PersistState,
  type Storage,
} from 'redux-persist';

const RETRY_MS = { first: 100, longest: 5000 };
const writeFailureListeners = new Set<() => void>();

export function onWriteFailure(listener: () => void): () => void {
  writeFailureListeners.add(listener);
  return () => writeFailureListeners.delete(listener);
}

function isReadable(saved: string): boolean {
  try {
    Object.values(JSON.parse(saved) as Record<string, string>).forEach((field) => JSON.parse(field));
    return true;
  } catch {
    return false;
  }
}

// redux-persist takes a failed read for "nothing saved" and then writes over the data. So a read here
// never fails: it is tried until it succeeds, and nothing is written to that key meanwhile.
async function readPatiently(key: string): Promise<string | null> {
  for (let waitMs = RETRY_MS.first; ; waitMs = Math.min(waitMs * 2, RETRY_MS.longest)) {
    try {
      const saved = await AsyncStorage.getItem(key);
      if (saved === null || isReadable(saved)) return saved;
      await AsyncStorage.setItem(`${key}:unreadable`, saved);
      return null;
    } catch {
      await new Promise((resume) => setTimeout(resume, waitMs));
    }
  }
}

const storage: Storage = {
  getItem: readPatiently,
  setItem: (key: string, value: string) => AsyncStorage.setItem(key, value),
  removeItem: (key: string) => AsyncStorage.removeItem(key),
};

interface Keeping<State> {
  only?: (keyof State & string)[];
  /** Keyed by the version each step leads to, from 2 on. The highest is the version written. */
  migrations?: MigrationManifest;
}

/** Keeps a slice on the device under a key of its own, with a format version. */
export function keptOnDevice<State extends object>(
  slice: { name: string; reducer: Reducer<State> },
  { only, migrations = {} }: Keeping<State> = {},
): Reducer<State & { _persist?: PersistState }> {
  const config = {
    key: slice.name,
    storage,
    whitelist: only,
    version: Math.max(1, ...Object.keys(migrations).map(Number)),
    migrate: createMigrate(migrations),
    timeout: 0,
    writeFailHandler: () => writeFailureListeners.forEach((listener) => listener()),
  };
  return persistReducer(config, slice.reducer) as Reducer<State & { _persist?: PersistState }>;
}
