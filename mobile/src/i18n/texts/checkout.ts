import type { Texts } from '../pairs';

export const checkout = {} satisfies Texts;
