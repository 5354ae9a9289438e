import { useState, type ReactElement } from 'react';
import { useWords } from '../../i18n/useWords';
import { SPACE } from '../../theme/metrics';
import { IconButton } from '../ui/IconButton';
import { Tag } from '../ui/Marks';
import { Ledger } from '../ui/Panel';
import { Column, Row } from '../ui/Stack';
import { Txt } from '../ui/Txt';

export interface ListedLine {
  title: string;
  notes: string[];
  tag?: string;
  isFault?: boolean;
}

interface LineListProps<Item> {
  items: readonly Item[];
  /** How many there are, where the server listed only the first. */
  total?: number;
  describe(item: Item): ListedLine;
}

const LINES_PER_PAGE = 20;

/** What a file's lines hold or would do, a page at a time. */
export function LineList<Item>({ items, total = items.length, describe }: LineListProps<Item>): ReactElement {
  const { t, format } = useWords();
  const [start, setStart] = useState(0);
  const end = Math.min(start + LINES_PER_PAGE, items.length);
  return (
    <Ledger>
      {items.length > LINES_PER_PAGE && (
        <Row justify="space-between" style={{ padding: SPACE.xs }}>
          <IconButton
            bare
            repeatable
            icon="chevron-back"
            label={t('files.earlierLines')}
            disabled={start === 0}
            onPress={() => setStart(start - LINES_PER_PAGE)}
          />
          <Txt tone="secondary">{`${format.number(start + 1)}–${format.number(end)} / ${format.number(total)}`}</Txt>
          <IconButton
            bare
            repeatable
            icon="chevron-forward"
            label={t('files.laterLines')}
            disabled={end === items.length}
            onPress={() => setStart(end)}
          />
        </Row>
      )}
      {items
        .slice(start, end)
        .map(describe)
        .map(({ title, notes, tag, isFault }, index) => (
          <Column
            key={start + index}
            accessible
            style={{ paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md }}
          >
            <Row gap="sm">
              <Column grow>
                <Txt variant="value" tone={isFault ? 'down' : 'text'}>
                  {title}
                </Txt>
              </Column>
              {tag && <Tag mood="up" label={tag} />}
            </Row>
            <Txt variant="note" tone="secondary">
              {notes.join('\n')}
            </Txt>
          </Column>
        ))}
    </Ledger>
  );
}
