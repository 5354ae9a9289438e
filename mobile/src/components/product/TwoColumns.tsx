import type { ReactElement, ReactNode } from 'react';
import { useLayout } from '../../theme/layout';
import { SPACE } from '../../theme/metrics';
import { Column } from '../ui/Stack';

/** The `measure` for a screen of TwoColumns, and the width that each column then has. */
export function useTwoColumns(): { measure: 'narrow' | 'wide'; columnWidth: number } {
  const measure = useLayout().wide ? 'wide' : 'narrow';
  const { contentWidth } = useLayout(measure);
  return { measure, columnWidth: measure === 'wide' ? (contentWidth - SPACE.xl) / 2 : contentWidth };
}

/** Side by side on a tablet, one under the other on a phone. Turning the device keeps their state. */
export function TwoColumns({ first, second }: { first: ReactNode; second: ReactNode }): ReactElement {
  const { wide } = useLayout();
  return (
    <Column gap="xl" style={wide && { flexDirection: 'row' }}>
      <Column gap="lg" grow={wide}>
        {first}
      </Column>
      <Column gap="lg" grow={wide}>
        {second}
      </Column>
    </Column>
  );
}
