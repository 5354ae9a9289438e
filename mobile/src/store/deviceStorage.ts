import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reducer } from '@reduxjs/toolkit';
import {
  createMigrate,
  persistReducer,
  type MigrationManifest,
  type PersistConfig,
  type PersistMigrate,
  type PersistState,
  type Storage,
} from 'redux-persist';

const RETRY_MS = { first: 100, longest: 5000 };
const writeFailureListeners = new Set<() => void>();
/** The newest value of each key that the device has not taken yet. */
const unwritten = new Map<string, string>();

export function onWriteFailure(listener: () => void): () => void {
  writeFailureListeners.add(listener);
  return () => writeFailureListeners.delete(listener);
}

async function untilDone<Result>(attempt: () => Promise<Result>): Promise<Result> {
  for (let waitMs = RETRY_MS.first; ; waitMs = Math.min(waitMs * 2, RETRY_MS.longest)) {
    try {
      return await attempt();
    } catch {
      await new Promise((resume) => setTimeout(resume, waitMs));
    }
  }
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
function readPatiently(key: string): Promise<string | null> {
  return untilDone(async () => {
    const saved = await AsyncStorage.getItem(key);
    if (saved === null || isReadable(saved)) return saved;
    await AsyncStorage.setItem(`${key}:unreadable`, saved);
    return null;
  });
}

/** A failed write is reported once, and tried again with the newest value until the device takes it. */
async function writePatiently(key: string, value: string): Promise<void> {
  const alreadyWriting = unwritten.has(key);
  unwritten.set(key, value);
  if (alreadyWriting) return;

  const writeNewest = async (): Promise<void> => {
    for (let newest = unwritten.get(key); newest !== undefined; newest = unwritten.get(key)) {
      await AsyncStorage.setItem(key, newest);
      if (unwritten.get(key) === newest) unwritten.delete(key);
    }
  };
  await writeNewest().catch(() => {
    writeFailureListeners.forEach((listener) => listener());
    return untilDone(writeNewest);
  });
}

const storage: Storage = {
  getItem: readPatiently,
  setItem: writePatiently,
  removeItem: (key: string) => AsyncStorage.removeItem(key),
};

// Data from a newer app, or that a step fails on, would be written over too. Its slice stays unrestored
// instead, which keeps the bytes for an app that can read them.
function migrateOrHold(migrations: MigrationManifest): PersistMigrate {
  const migrate = createMigrate(migrations);
  const hold = (): Promise<never> => new Promise(() => {});
  return (saved, version) =>
    (saved?._persist?.version ?? 0) > version ? hold() : migrate(saved, version).catch(hold);
}

interface Keeping<State> {
  only?: (keyof State & string)[];
  /** A field set while a slow read is under way is newer than the saved one, and stays. Not for lists. */
  newestWins?: boolean;
  /** Keyed by the version each step leads to, from 2 on. The highest is the version written. */
  migrations?: MigrationManifest;
}

/** Keeps a slice on the device under a key of its own, with a format version. */
export function keptOnDevice<State extends object>(
  slice: { name: string; reducer: Reducer<State>; getInitialState(): State },
  { only, newestWins, migrations = {} }: Keeping<State> = {},
): Reducer<State & { _persist?: PersistState }> {
  const setSinceLaunch = (state: State): object =>
    Object.fromEntries(
      Object.entries(state).filter(
        ([field, value]) => value !== slice.getInitialState()[field as keyof State],
      ),
    );
  const config: PersistConfig<State> = {
    key: slice.name,
    storage,
    whitelist: only,
    version: Math.max(1, ...Object.keys(migrations).map(Number)),
    migrate: migrateOrHold(migrations),
    stateReconciler: (saved, _before, current) => ({
      ...current,
      ...saved,
      ...(newestWins && setSinceLaunch(current)),
    }),
    timeout: 0,
  };
  return persistReducer(config, slice.reducer) as Reducer<State & { _persist?: PersistState }>;
}
