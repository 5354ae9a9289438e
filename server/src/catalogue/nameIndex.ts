export interface NameIndex<Entry> {
  /** A short list that holds every entry containing all the words, in order. */
  candidatesFor(words: readonly string[]): readonly Entry[];
  /** Lists a new or renamed entry. It stays a candidate for its old name, which the search then rules out. */
  add(entry: Entry): void;
}

function fragmentsOf(words: readonly string[]): Set<string> {
  const fragments = new Set<string>();
  for (const word of words) {
    for (const length of [2, 3]) {
      for (let end = length; end <= word.length; end++) fragments.add(word.slice(end - length, end));
    }
  }
  return fragments;
}

/** Lists sorted entries under each run of two and three letters, so a search reads only its rarest run's. */
export function indexNames<Entry extends { searchText: string }>(
  entries: readonly Entry[],
  inOrder: (a: Entry, b: Entry) => number,
): NameIndex<Entry> {
  const byFragment = new Map<string, Entry[]>();
  const listsFor = ({ searchText }: Entry): Entry[][] =>
    [...fragmentsOf(searchText.split(' '))].map((fragment) => {
      const listed = byFragment.get(fragment) ?? [];
      byFragment.set(fragment, listed);
      return listed;
    });
  for (const entry of entries) for (const listed of listsFor(entry)) listed.push(entry);

  return {
    candidatesFor: (words) =>
      [...fragmentsOf(words)]
        .map((fragment): readonly Entry[] => byFragment.get(fragment) ?? [])
        .reduce((shortest, listed) => (listed.length < shortest.length ? listed : shortest), entries),
    add(entry) {
      for (const listed of listsFor(entry).filter((list) => !list.includes(entry))) {
        listed.splice(listed.findLastIndex((other) => inOrder(other, entry) < 0) + 1, 0, entry);
      }
    },
  };
}
