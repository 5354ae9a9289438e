import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function PricePublishScreen(): ReactElement {
  return <Screen title="PricePublish" />;
}
