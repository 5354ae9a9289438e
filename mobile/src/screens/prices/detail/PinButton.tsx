import type { ItemId } from '@gold-shop/core/prices/items';
import type { ReactElement } from 'react';
import { IconButton } from '../../../components/ui/IconButton';
import { usePin } from '../usePin';

export function PinButton({ itemId }: { itemId: ItemId }): ReactElement {
  const { pinned, label, toggle } = usePin(itemId);
  return <IconButton icon={pinned ? 'star' : 'star-outline'} label={label} onPress={toggle} />;
}
