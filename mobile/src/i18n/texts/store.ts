import type { Texts } from '../pairs';

export const store = {} satisfies Texts;
