import { useRoute, type RouteProp } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { TOOLS, type TabRoutes } from '../../routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { preferencesChanged } from '../../store/preferences';
import { Calculator } from './Calculator';
import { Converter, type TypedEntry } from './Converter';
import { Portfolio } from './Portfolio';

export function ToolsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { params } = useRoute<RouteProp<TabRoutes, 'Tools'>>();
  const asked = TOOLS.find((name) => name === params?.tool);
  const lastOpen = useAppSelector((state) => state.preferences.tool);
  const tool = asked ?? lastOpen;
  // Held here, so that a look at another tool does not clear it.
  const [entry, setEntry] = useState<TypedEntry>({ itemId: 'gram', from: 'quantity', amount: 1 });

  useEffect(() => {
    if (asked) dispatch(preferencesChanged({ tool: asked }));
  }, [dispatch, asked]);

  if (tool === 'calculator') return <Calculator />;
  if (tool === 'portfolio') return <Portfolio />;
  return <Converter entry={entry} onChange={setEntry} />;
}
