import type { Category } from '@gold-shop/core/catalogue/catalogue';
import { caratOf, gramsOf } from '@gold-shop/core/catalogue/productPrice';
import { foldForSearch } from '@gold-shop/core/common/language';
import { offeredSizes, type ProductRecord } from './records';

/** A product's words, folded, with a space on both sides of each. */
export interface SearchText {
  /** Its name and code, where part of a word is enough. */
  name: string;
  /** Stems, category, carat and weights, which match only as whole words. */
  facts: string;
  /** The code without its spaces and dashes. */
  code: string;
}

const CATEGORY_WORDS: Record<Category, string> = {
  bracelet: 'bilezik bracelet bangle',
  adornment: 'ziynet sarrafiye altin adornment coin',
  packaged_gram: 'paketli gram altin packaged bar',
  jewellery: 'taki mucevher jewellery jewelry',
};

/** Plural, possessive and "with" endings, folded: bilezik-ler, kolye-si, altin-i, tas-li. */
const ENDING = /^((l[ae]r)?(s?[iu](n[iu]n?)?)?|l[iu]|s)$/;
const HARD_CONSONANT: Record<string, string> = { b: 'p', d: 't', g: 'k' };
const SHORTEST_STEM = 2;

/**
 * The word and every stem that it may have. Snowball's Turkish stemmer picks one, which is too short
 * for the trade's words (altın → al, ata → a), and it needs the Turkish letters that people leave out.
 */
function stemsOf(word: string): string[] {
  const stems = [word];
  for (let length = SHORTEST_STEM; length < word.length; length++) {
    if (!ENDING.test(word.slice(length))) continue;
    const stem = word.slice(0, length);
    stems.push(
      stem,
      stem.replace(/[bdg]$/, (soft) => HARD_CONSONANT[soft] ?? soft),
    );
  }
  return stems;
}

const fold = (text: string): string => foldForSearch(text.replace(/['’‘`´ʼ′]/g, ''));
const squeeze = (text: string): string => fold(text).replace(/[\s/_-]/g, '');

/** A figure and its unit make one word: "2,50 gr" is 2.5g, "22 ayar" is 22k and "3'lü" is 3lu. */
function wordsOf(text: string): string[] {
  const joined = fold(text)
    .replace(/(\d+)[.,](\d+)/g, (_, whole: string, part: string) => String(Number(`${whole}.${part}`)))
    .replace(/(\d) ?(gramlik|grams?|gr|g)\b/g, '$1g')
    .replace(/(\d) ?(ayar|[ck]arat|k)\b/g, '$1k')
    .replace(/(\d) (l[iu])\b/g, '$1$2');
  return joined.match(/(?:\d\.(?=\d)|[\p{L}\d])+/gu) ?? [];
}

export function searchTextOf(record: ProductRecord): SearchText {
  const { name, category, purityMilli } = record;
  const code = record.code ?? '';
  const words = [name, code].flatMap(wordsOf);
  const sizes = offeredSizes(record);
  const weights = sizes.length > 0 ? sizes.map((size) => gramsOf(record, size)) : [record.grams];
  // A quarter coin of 1.754 g is known as 1.75 g.
  const figures = weights.flatMap((grams) => [grams, Number(grams.toFixed(2))]);
  const carat = caratOf(purityMilli);
  const facts = [
    ...words.flatMap(stemsOf),
    ...figures.flatMap((grams) => [grams, `${grams}g`]),
    CATEGORY_WORDS[category],
    `${carat} ${carat}k ${purityMilli} ayar milyem`,
  ];
  return {
    name: ` ${words.join(' ')} ${fold(name).replace(/\P{L}+/gu, ' ')} `,
    facts: ` ${[...new Set(facts)].join(' ')} `,
    code: squeeze(code),
  };
}

/** Every piece is gold, so "altın bilezik" asks for a bracelet. In "çeyrek altın" it is part of the name. */
function withoutMaterial(words: string[]): string[] {
  const namesKind = words.some((word) => /^(\d+k$|bilezi|taki)/.test(word));
  return words.filter(
    (word, index) => !/^(altin|gold)$/.test(word) || (index === words.length - 1 && !namesKind),
  );
}

/** Matches a product that has every word of the query, in any order, or whose code holds the query. */
export function searchFor(query: string): (text: SearchText) => boolean {
  const code = squeeze(query);
  const terms = withoutMaterial([...new Set(wordsOf(query))]).map((word) => ({
    // 2.5 is not part of 12.5.
    part: /^\d/.test(word) ? ` ${word}` : word,
    wholes: [...new Set(stemsOf(word))].map((stem) => ` ${stem} `),
  }));
  const hasEveryTerm = ({ name, facts }: SearchText): boolean =>
    terms.every(({ part, wholes }) => name.includes(part) || wholes.some((whole) => facts.includes(whole)));
  return (text) => (terms.length > 0 && hasEveryTerm(text)) || (code !== '' && text.code.includes(code));
}
