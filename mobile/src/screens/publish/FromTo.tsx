import type { ReactElement } from 'react';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';

export function FromTo({ from, to }: { from: string; to: string }): ReactElement {
  return (
    <Row wrap gap="xs" style={{ rowGap: 0 }}>
      <Txt tone="secondary">{from}</Txt>
      <Icon name="arrow-forward" size={14} tone="secondary" />
      <Txt variant="strong">{to}</Txt>
    </Row>
  );
}
