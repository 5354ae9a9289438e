import type { Language } from '@gold-shop/core/common/language';
import type { ReactElement } from 'react';
import { useWords } from '../../i18n/useWords';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Txt } from '../ui/Txt';

/** How the notice looks: under prices, and in the preview that staff see while they write it. */
export function NoticeLine({ text, language }: { text: string; language?: Language }): ReactElement {
  const { t } = useWords();
  return (
    <Row align="flex-start">
      <Icon name="information-circle-outline" size={18} tone="secondary" />
      <Column grow>
        <Txt variant="note" tone="secondary">
          {text}
        </Txt>
        <Txt variant="label" tone="link">
          {t('notice.open', { lng: language })}
        </Txt>
      </Column>
    </Row>
  );
}
