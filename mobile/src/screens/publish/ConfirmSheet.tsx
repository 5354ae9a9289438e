import type { ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { Banner, Change } from '../../components/ui/Marks';
import { Ledger } from '../../components/ui/Panel';
import { Sheet } from '../../components/ui/Sheet';
import { Column, Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { useRows } from '../../store/priceHooks';
import { SPACE } from '../../theme/metrics';
import { concernText, moveParts, type LargeMove } from './concernText';
import type { Publisher } from './usePublisher';

function MoveRow({ move }: { move: LargeMove }): ReactElement {
  const { figure, from, to } = moveParts(useWords(), move, useRows());
  return (
    <Column accessible style={{ paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm }}>
      <Row wrap justify="space-between">
        <Txt variant="value">{figure}</Txt>
        <Change percent={move.movePct} />
      </Row>
      <Row wrap gap="xs">
        <Txt tone="secondary">{from}</Txt>
        <Icon name="arrow-forward" size={14} tone="secondary" />
        <Txt variant="strong">{to}</Txt>
      </Row>
    </Column>
  );
}

/** Lists every concern above the button that accepts them. */
export function ConfirmSheet({
  concerns,
  askedAgain,
  maxMovePct,
  onConfirm,
  onCancel,
}: NonNullable<Publisher['question']> & { maxMovePct: number }): ReactElement {
  const words = useWords();
  const rows = useRows();
  const { t, format } = words;
  const moves = concerns.filter((concern) => concern.kind === 'large_move');
  return (
    <Sheet title={t('publish.confirm.title')} onClose={onCancel}>
      {askedAgain && <Banner mood="caution" message={t('publish.confirm.askedAgain')} />}
      {concerns
        .filter(({ kind }) => kind !== 'large_move')
        .map((concern) => (
          <Banner key={concern.kind} mood="down" message={concernText(words, concern, rows)} />
        ))}
      {moves.length > 0 && (
        <>
          <Txt tone="secondary">{t('publish.confirm.moves', { limit: format.number(maxMovePct) })}</Txt>
          <Ledger>
            {moves.map((move) => (
              <MoveRow key={`${move.itemId} ${move.currency} ${move.side}`} move={move} />
            ))}
          </Ledger>
        </>
      )}
      <Txt variant="note" tone="secondary">
        {t('publish.confirm.consequence')}
      </Txt>
      <Button label={t('publish.confirm.accept')} onPress={onConfirm} />
      <Button kind="outline" label={t('publish.confirm.back')} onPress={onCancel} />
    </Sheet>
  );
}
