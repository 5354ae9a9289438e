import { SIDES, type ItemId } from '@gold-shop/core/prices/items';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useIsLate, useLateAlone } from '../../../components/notice/useAge';
import { Icon } from '../../../components/ui/Icon';
import { Column, Row } from '../../../components/ui/Stack';
import { useWords } from '../../../i18n/useWords';
import { usePrice } from '../../../store/priceHooks';
import { usePalette } from '../../../theme/PaletteContext';
import { columnPrice, figuresByCurrency } from '../boardFigures';
import { Flash } from '../flash/Flash';
import { useRowTitle } from '../useRowTitle';
import { EMS, LETTER_EMS, type WindowLayout } from './windowLayout';
import { SMALLEST_TEXT, WindowText } from './WindowText';

function DayChange({ percent, size }: { percent: number; size: number }): ReactElement {
  const { format } = useWords();
  const way = percent > 0 ? 'up' : 'down';
  return (
    <Row gap="xs">
      {percent !== 0 && <Icon name={`caret-${way}`} size={size} tone={way} />}
      <WindowText variant="value" size={size} tone={percent === 0 ? 'secondary' : way}>
        {format.percent(percent)}
      </WindowText>
    </Row>
  );
}

type WindowRowProps = { id: ItemId } & Omit<WindowLayout, 'rowsPerColumn'>;

export const WindowRow = memo(function WindowRow({
  id,
  fontSize,
  figureWidth,
  nameWidth,
}: WindowRowProps): ReactElement {
  const { t, format } = useWords();
  const { rule, cautionWash } = usePalette();
  const item = usePrice(id);
  const late = useIsLate(item?.updatedAt);
  const lateAlone = useLateAlone(item?.updatedAt);
  const [currency, figures] = item ? figuresByCurrency(item)[0] : [];
  const title = useRowTitle(id);
  const nameSize = Math.min(fontSize * EMS.name, nameWidth / (title.length * LETTER_EMS));
  const noteSize = fontSize * EMS.note;
  const hasSecondLine = fontSize * EMS.row >= 2.6 * SMALLEST_TEXT;

  return (
    <Row
      accessible
      testID="window-row"
      style={[
        { flex: 1, gap: 0, paddingHorizontal: fontSize * EMS.padding, borderTopWidth: 1, borderColor: rule },
        late && { backgroundColor: cautionWash },
      ]}
    >
      <Column grow>
        <WindowText variant="strong" size={nameSize} numberOfLines={1}>
          {title}
        </WindowText>
        {hasSecondLine && lateAlone && (
          <WindowText variant="strong" size={noteSize} tone="caution">
            {t('prices.states.delayed')}
          </WindowText>
        )}
        {hasSecondLine && !lateAlone && figures && <DayChange percent={figures.changePct} size={noteSize} />}
      </Column>
      {lateAlone && !hasSecondLine && <Icon name="time-outline" size={fontSize * EMS.name} tone="caution" />}
      {currency && figures ? (
        SIDES.map((side) => (
          <Column key={side} align="flex-end" style={{ minWidth: figureWidth }}>
            <View>
              <Flash price={figures[side]} reach={fontSize / 6} />
              <WindowText
                variant={side === 'sell' ? 'heading' : 'value'}
                size={fontSize}
                tone={late ? 'caution' : side === 'sell' ? 'text' : 'secondary'}
                style={{ letterSpacing: -fontSize / 40 }}
              >
                {columnPrice(format, figures[side], { itemId: id, currency })}
              </WindowText>
            </View>
          </Column>
        ))
      ) : (
        <WindowText size={noteSize} tone="secondary">
          {t('prices.notPublished')}
        </WindowText>
      )}
    </Row>
  );
});
