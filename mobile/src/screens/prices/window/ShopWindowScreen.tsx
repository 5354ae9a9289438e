import type { ReactElement } from 'react';
import { Board } from '../board/Board';

export function ShopWindowScreen(): ReactElement {
  return <Board onOpen={() => {}} />;
}
