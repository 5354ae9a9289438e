import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAction, type Reducer, type UnknownAction } from '@reduxjs/toolkit';
import {
  createMigrate,
  KEY_PREFIX,
  persistReducer,
  type MigrationManifest,
  type PersistConfig,
  type PersistMigrate,
  type PersistState,
  type Storage,
} from 'redux-persist';

const RETRY_MS = { first: 100, longest: 5000 };
const writeFailureListeners = new Set<() => void>();
const newestValues = new Map<string, string>();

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

export const savedByOtherTab = createAction<{ key: string; saved: string }>('storage/savedByOtherTab');

function fieldsOf(saved: string): { _persist?: PersistState } {
  const fields = Object.entries(JSON.parse(saved) as Record<string, string>);
  return Object.fromEntries(fields.map(([name, value]) => [name, JSON.parse(value) as unknown]));
}

function isReadable(saved: string): boolean {
  try {
    fieldsOf(saved);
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

/** A failed write rejects at once, and is then tried again until it succeeds or a newer one replaces it. */
async function writePatiently(key: string, value: string): Promise<void> {
  newestValues.set(key, value);
  try {
    await AsyncStorage.setItem(key, value);
  } catch (error) {
    void untilDone(async () => newestValues.get(key) === value && AsyncStorage.setItem(key, value));
    throw error;
  }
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

const isUnsaved = ({ meta }: UnknownAction): boolean =>
  Boolean((meta as { unsaved?: boolean } | undefined)?.unsaved);

interface Keeping<State> {
  only?: (keyof State & string)[];
  /** A field set while a slow read is under way is newer than the saved one, and stays. Not for lists. */
  newestWins?: boolean;
  /** A copy of the shop's data: the user is not told when it cannot be written, and an action may skip the write. */
  cache?: boolean;
  /** Takes over what another browser tab saves, which its own next write would otherwise undo. */
  followsOtherTabs?: boolean;
  /** Keyed by the version each step leads to, from 2 on. The highest is the version written. */
  migrations?: MigrationManifest;
}

/** Keeps a slice on the device under a key of its own, with a format version. */
export function keptOnDevice<State extends object>(
  slice: { name: string; reducer: Reducer<State>; getInitialState(): State },
  { only, newestWins, cache, followsOtherTabs, migrations = {} }: Keeping<State> = {},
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
    writeFailHandler: cache ? undefined : () => writeFailureListeners.forEach((listener) => listener()),
  };
  const kept = persistReducer(config, slice.reducer) as Reducer<State & { _persist?: PersistState }>;
  if (cache) return (state, action) => (isUnsaved(action) ? slice.reducer : kept)(state, action);
  if (!followsOtherTabs) return kept;
  return (state, action) => {
    if (!savedByOtherTab.match(action) || !state?._persist?.rehydrated) return kept(state, action);
    const fields = action.payload.key === KEY_PREFIX + slice.name ? fieldsOf(action.payload.saved) : {};
    return fields._persist?.version === config.version ? { ...state, ...fields } : state;
  };
}
