import { useLayout } from '../../theme/layout';
import { SPACE } from '../../theme/metrics';

export { TwoColumns } from '../ui/TwoColumns';

/** The `measure` for a screen of TwoColumns, and the width that each column then has. */
export function useTwoColumns(): { measure: 'narrow' | 'wide'; columnWidth: number } {
  const measure = useLayout().wide ? 'wide' : 'narrow';
  const { contentWidth } = useLayout(measure);
  return { measure, columnWidth: measure === 'wide' ? (contentWidth - SPACE.xl) / 2 : contentWidth };
}
