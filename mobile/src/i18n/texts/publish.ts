import type { Texts } from '../pairs';

export const publish = {} satisfies Texts;
