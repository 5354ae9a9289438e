import type { ReactElement, ReactNode } from 'react';
import { Column, Row } from '../../components/ui/Stack';

export function FieldPair({ children: [left, right] }: { children: [ReactNode, ReactNode] }): ReactElement {
  return (
    <Row gap="lg" align="flex-start">
      <Column grow>{left}</Column>
      <Column grow>{right}</Column>
    </Row>
  );
}
