import type { Texts } from '../pairs';

export const catalogue = {} satisfies Texts;
