import type { ViewProps } from 'react-native';

/** Props for a control whose own text, such as a row of bare figures, would not make sense read aloud. */
export function spokenAs(sentence: string): ViewProps {
  return { 'aria-label': sentence };
}
