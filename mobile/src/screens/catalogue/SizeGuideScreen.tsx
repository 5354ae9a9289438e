import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';

export function SizeGuideScreen(): ReactElement {
  return <Screen title="SizeGuide" />;
}
