import { shortcutTarget, TARGET_SHORTCUT_PERCENTS } from '@gold-shop/core/alarms/alarmRules';
import { DIRECTIONS } from '@gold-shop/core/alarms/schemas';
import { pricePlaces } from '@gold-shop/core/prices/items';
import type { ReactElement } from 'react';
import { FormNumber } from '../../components/form/FormFields';
import { Button } from '../../components/ui/Button';
import { Segments } from '../../components/ui/Choices';
import { Banner } from '../../components/ui/Marks';
import { Column, Row } from '../../components/ui/Stack';
import { useWords } from '../../i18n/useWords';
import { FONT, SPACE, TYPE } from '../../theme/metrics';
import type { AlarmForm } from './useAlarmForm';

/** Where the price has to go: direction and target, with shortcuts from the live price. */
export function TargetFields({ form, draft, price, isPast, change }: AlarmForm): ReactElement {
  const { t } = useWords();
  const opposite = draft.direction === 'above' ? 'below' : 'above';

  return (
    <Column gap="lg">
      <Column gap="sm">
        <FormNumber
          control={form.control}
          name="target"
          label={t('alarms.edit.target')}
          places={pricePlaces(draft.itemId)}
          suffix={t(`alarms.edit.units.${draft.currency}`)}
          style={{ fontFamily: FONT.semibold, fontSize: TYPE.heading.fontSize }}
        />
        {price !== undefined && (
          <Row wrap>
            {TARGET_SHORTCUT_PERCENTS.map((step) => {
              const percent = t('alarms.edit.percent', { sign: step > 0 ? '+' : '−', size: Math.abs(step) });
              return (
                <Button
                  key={step}
                  small
                  kind="outline"
                  label={percent}
                  spokenLabel={t('alarms.edit.shortcut', { percent })}
                  onPress={() => change(shortcutTarget(draft.itemId, price, step))}
                  style={{ flexGrow: 1, paddingHorizontal: SPACE.sm }}
                />
              );
            })}
          </Row>
        )}
      </Column>
      <Segments
        label={t('alarms.edit.direction')}
        options={DIRECTIONS.map((value) => ({ value, label: t(`alarms.edit.directions.${value}`) }))}
        value={draft.direction}
        onChange={(direction) => change({ direction })}
      />
      {isPast && (
        <Banner
          mood="caution"
          icon="hourglass-outline"
          message={t(`alarms.edit.alreadyPast.${draft.direction}`)}
        >
          <Button
            kind="link"
            label={t(`alarms.edit.switchTo.${opposite}`)}
            onPress={() => change({ direction: opposite })}
          />
        </Banner>
      )}
    </Column>
  );
}
