import type { Texts } from '../pairs';

export const prices = {} satisfies Texts;
