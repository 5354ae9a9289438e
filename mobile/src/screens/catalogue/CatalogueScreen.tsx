import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function CatalogueScreen(): ReactElement {
  return <Screen title="Catalogue" />;
}
