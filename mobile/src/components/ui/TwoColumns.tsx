import type { ReactElement, ReactNode } from 'react';
import { useLayout } from '../../theme/layout';
import { SPACE } from '../../theme/metrics';
import { Column } from './Stack';

/** Side by side in a wide window, otherwise one under the other. Turning a tablet keeps their state. */
export function TwoColumns({ first, second }: { first: ReactNode; second: ReactNode }): ReactElement {
  const { wide } = useLayout();
  return (
    <Column gap="xl" style={wide && { flexDirection: 'row' }}>
      <Column gap="xl" grow={wide}>
        {first}
      </Column>
      <Column gap="xl" grow={wide}>
        {second}
      </Column>
    </Column>
  );
}

/** The `measure` for a screen of TwoColumns, and the width that each column then has. */
export function useTwoColumns(): { measure: 'narrow' | 'wide'; columnWidth: number } {
  const measure = useLayout().wide ? 'wide' : 'narrow';
  const { contentWidth } = useLayout(measure);
  return { measure, columnWidth: measure === 'wide' ? (contentWidth - SPACE.xl) / 2 : contentWidth };
}
