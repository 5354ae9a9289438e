import type { ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { Banner, Change } from '../../components/ui/Marks';
import { Ledger } from '../../components/ui/Panel';
import { Sheet } from '../../components/ui/Sheet';
import { Column, Row } from '../../components/ui/Stack';
import { Txt } from '../../components/ui/Txt';
import { useWords } from '../../i18n/useWords';
import { useRows } from '../../store/priceHooks';
import { SPACE } from '../../theme/metrics';
import { concernText, isMove, moveParts, type Move } from './concernText';
import { FromTo } from './FromTo';
import type { Publisher } from './usePublisher';

function MoveRow({ move }: { move: Move }): ReactElement {
  const { figure, from, to } = moveParts(useWords(), move, useRows());
  return (
    <Column accessible style={{ paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm }}>
      <Row wrap justify="space-between">
        <Txt variant="value">{figure}</Txt>
        <Change percent={move.movePct} />
      </Row>
      <FromTo from={from} to={to} />
    </Column>
  );
}

/** Lists every concern above the button that accepts them. */
export function ConfirmSheet({
  concerns,
  askedAgain,
  maxMovePct,
  busy,
  onConfirm,
  onCancel,
}: NonNullable<Publisher['question']> & { maxMovePct: number; busy: boolean }): ReactElement {
  const words = useWords();
  const rows = useRows();
  const { t, format } = words;
  const moves = concerns.filter(isMove);
  return (
    <Sheet
      title={t('publish.confirm.title')}
      onClose={onCancel}
      actions={
        <>
          <Button label={t('publish.confirm.accept')} busy={busy} onPress={onConfirm} />
          <Button kind="outline" label={t('publish.confirm.back')} disabled={busy} onPress={onCancel} />
        </>
      }
    >
      {askedAgain && <Banner mood="caution" message={t('publish.confirm.askedAgain')} />}
      {concerns
        .filter((concern) => !isMove(concern))
        .map((concern, index) => (
          <Banner key={index} mood="down" message={concernText(words, concern, rows)} />
        ))}
      {moves.length > 0 && (
        <>
          <Txt tone="secondary">{t('publish.confirm.moves', { limit: format.number(maxMovePct) })}</Txt>
          <Ledger>
            {moves.map((move, index) => (
              <MoveRow key={index} move={move} />
            ))}
          </Ledger>
        </>
      )}
      <Txt variant="note" tone="secondary">
        {t('publish.confirm.consequence')}
      </Txt>
    </Sheet>
  );
}
