import type { Texts } from '../pairs';

export const account = {} satisfies Texts;
