/** Where on the screen a finger or pointer pressed, and when, in milliseconds. */
export interface Tap {
  x: number;
  y: number;
  at: number;
  /** The system has already found that it repeats no earlier press. */
  single?: boolean;
}
