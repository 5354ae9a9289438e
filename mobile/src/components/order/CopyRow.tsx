import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords';
import { SPACE } from '../../theme/metrics';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Txt } from '../ui/Txt';
import { useDeviceActions } from '../useDeviceActions';

/** A ledger row whose value is needed somewhere else. */
export function CopyRow({ label, value }: { label: string; value: string }): ReactElement {
  const { t } = useWords();
  const { copy } = useDeviceActions();
  return (
    <Row gap="md" style={{ paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md }}>
      <Column grow accessible>
        <Txt variant="note" tone="secondary">
          {label}
        </Txt>
        <Txt variant="value" selectable>
          {value}
        </Txt>
      </Column>
      <IconButton icon="copy-outline" label={t('orders.copy', { what: label })} onPress={() => copy(value)} />
    </Row>
  );
}
