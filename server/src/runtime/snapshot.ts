export interface Snapshot<Value> {
  /** The value, if nothing has changed since it was loaded. Hot paths try this before awaiting. */
  peek(): Value | undefined;
  /** Reflects every change announced before the call. */
  get(): Promise<Value>;
  /** The last value loaded, however old: something to show while the database is down. */
  last(): Value | undefined;
  invalidate(): void;
}

/** Database state held in memory and reloaded, one load at a time, on the first read after a change. */
export function createSnapshot<Value>(
  load: (previous: Value | undefined) => Promise<Value>,
): Snapshot<Value> {
  let value: Value | undefined;
  let wanted = 1;
  let loaded = 0;
  let loading: Promise<void> | undefined;

  const reload = async (): Promise<void> => {
    const target = wanted;
    value = await load(value);
    loaded = target;
  };

  return {
    peek: () => (loaded === wanted ? value : undefined),
    last: () => value,
    invalidate: () => void wanted++,
    async get() {
      const needed = wanted;
      while (loaded < needed) {
        loading ??= reload().finally(() => (loading = undefined));
        await loading;
      }
      return value as Value;
    },
  };
}
