import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function LegalTextScreen(): ReactElement {
  return <Screen title="LegalText" />;
}
