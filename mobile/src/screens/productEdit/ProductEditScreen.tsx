import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function ProductEditScreen(): ReactElement {
  return <Screen title="ProductEdit" />;
}
