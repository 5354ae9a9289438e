import { SIDES } from '@gold-shop/core/prices/items';
import type { ReactElement } from 'react';
import { Tile } from '../../components/ui/Choices';
import { Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import type { AlarmForm } from './useAlarmForm';

export function SideField({ draft, change }: AlarmForm): ReactElement {
  const { t } = useWords();
  return (
    <Row role="radiogroup" aria-label={t('alarms.edit.side')} align="stretch">
      {SIDES.map((side) => (
        <Tile key={side} selected={side === draft.side} onSelect={() => change({ side })} style={{ flex: 1 }}>
          <Txt variant="strong">{t(`common.sides.${side}`)}</Txt>
          <Txt variant="note" tone="secondary">
            {t(`common.sideMeanings.${side}`)}
          </Txt>
        </Tile>
      ))}
    </Row>
  );
}
