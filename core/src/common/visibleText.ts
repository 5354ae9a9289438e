// Soft hyphens, zero-width characters, direction marks and byte order marks.
const MARKS = /[\u00ad\u061c\u180e\u200b\u200c\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// After a pictograph, a joiner is part of an emoji.
const JOINER = /([\u2600-\u27bf\udc00-\udfff\ufe0f]\u200d)|\u200d/g;
// Word processors and PDFs break lines and pages with these.
const BREAKS = /[\v\f\u0085\u2028\u2029]/g;

/** Pasted text as it looked: without invisible marks, and with `gap` for a form feed or the like. */
export function visibleText(text: string, gap: ' ' | '\n' = ' '): string {
  return text.replace(MARKS, '').replace(JOINER, '$1').replace(BREAKS, gap);
}
