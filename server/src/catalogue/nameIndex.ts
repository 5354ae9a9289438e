/** Given search words, a short list that holds every entry containing them all, in the original order. */
export type NameIndex<Entry> = (words: readonly string[]) => readonly Entry[];

function fragmentsOf(word: string): string[] {
  const fragments: string[] = [];
  for (const length of [2, 3]) {
    for (let end = length; end <= word.length; end++) fragments.push(word.slice(end - length, end));
  }
  return fragments;
}

/** Lists entries under each run of two and three letters, so a search reads only its rarest run's entries. */
export function indexNames<Entry extends { searchText: string }>(
  entries: readonly Entry[],
): NameIndex<Entry> {
  const byFragment = new Map<string, Entry[]>();
  for (const entry of entries) {
    for (const fragment of new Set(entry.searchText.split(' ').flatMap(fragmentsOf))) {
      const listed = byFragment.get(fragment);
      if (listed) listed.push(entry);
      else byFragment.set(fragment, [entry]);
    }
  }
  return (words) =>
    words
      .flatMap(fragmentsOf)
      .map((fragment): readonly Entry[] => byFragment.get(fragment) ?? [])
      .reduce((shortest, listed) => (listed.length < shortest.length ? listed : shortest), entries);
}
