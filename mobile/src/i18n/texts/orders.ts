import type { Texts } from '../pairs';

export const orders = {} satisfies Texts;
