import type { ItemId } from '@gold-shop/core/prices/items';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { Panes } from '../../components/ui/Panes';
import { useLayout } from '../../theme/layout';
import { Board } from './board/Board';
import { PriceDetail } from './detail/PriceDetail';

export function PricesScreen(): ReactElement {
  const navigation = useNavigation();
  const { wide } = useLayout();
  const [chosen, setChosen] = useState<ItemId>('gram');
  const push = useCallback((itemId: ItemId) => navigation.navigate('PriceDetail', { itemId }), [navigation]);

  if (!wide) return <Board onOpen={push} />;
  return (
    <Panes
      list={<Board chosen={chosen} onOpen={setChosen} />}
      detail={<PriceDetail key={chosen} itemId={chosen} pane />}
    />
  );
}
