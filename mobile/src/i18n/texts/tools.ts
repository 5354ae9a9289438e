import type { Texts } from '../pairs';

export const tools = {} satisfies Texts;
