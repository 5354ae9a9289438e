import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Column, Row } from './Stack';
import { Txt } from './Txt';

interface SectionProps {
  eyebrow?: string;
  title?: string;
  /** At the right of the heading: a link, or column labels. */
  aside?: ReactNode;
}

export function Section({ eyebrow, title, aside, children }: PropsWithChildren<SectionProps>): ReactElement {
  return (
    <Column gap="sm">
      <Row align={title ? 'flex-end' : 'center'}>
        <Column grow>
          {eyebrow && (
            <Txt variant="eyebrow" tone="link" role={title ? undefined : 'heading'}>
              {eyebrow}
            </Txt>
          )}
          {title && (
            <Txt variant="heading" role="heading">
              {title}
            </Txt>
          )}
        </Column>
        {aside}
      </Row>
      {children}
    </Column>
  );
}
