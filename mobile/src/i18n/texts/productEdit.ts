import type { Texts } from '../pairs';

export const productEdit = {} satisfies Texts;
