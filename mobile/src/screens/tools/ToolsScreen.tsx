import type { ConverterEntry } from '@gold-shop/core/tools/converter';
import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { TabRoutes } from '../../routes';
import { Calculator } from './Calculator';
import { Converter } from './Converter';
import { Portfolio } from './Portfolio';

export function ToolsScreen(): ReactElement {
  const tool = useRoute<RouteProp<TabRoutes, 'Tools'>>().params?.tool;
  // Held here, so that a look at another tool does not clear it.
  const [entry, setEntry] = useState<ConverterEntry>({ itemId: 'gram', from: 'quantity', amount: 1 });
  if (tool === 'calculator') return <Calculator />;
  if (tool === 'portfolio') return <Portfolio />;
  return <Converter entry={entry} onChange={setEntry} />;
}
