import type { Texts } from '../pairs';

export const alarms = {} satisfies Texts;
