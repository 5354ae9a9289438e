import type { ReactElement, ReactNode } from 'react';
import { useLayout } from '../../theme/layout';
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
