/** On the web a control's name must be its visible text, for voice control, so the sentence describes it instead. */
export function spokenAs(sentence: string): { ref(element: HTMLElement | null): void } {
  // react-native-web does not pass aria-description on.
  return { ref: (element) => element?.setAttribute('aria-description', sentence) };
}
