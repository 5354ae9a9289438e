/** Turkish and English side by side, so that neither can be left out. */
type Pair = readonly [turkish: string, english: string];

export interface Texts {
  readonly [key: string]: Pair | Texts;
}

export type InOneLanguage<Tree> = {
  [Key in keyof Tree]: Tree[Key] extends Pair ? string : InOneLanguage<Tree[Key]>;
};

export function pickLanguage<Tree extends Texts>(tree: Tree, index: 0 | 1): InOneLanguage<Tree> {
  const entries = Object.entries(tree).map(([key, node]) => [
    key,
    Array.isArray(node) ? node[index] : pickLanguage(node as Texts, index),
  ]);
  return Object.fromEntries(entries) as InOneLanguage<Tree>;
}
