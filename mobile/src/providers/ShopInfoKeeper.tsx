import { useEffect } from 'react';
import { shopInfoApi } from '../api/shopInfo';
import { useAppDispatch, useAppSelector } from '../store/hooks';

/** Fetches the shop's details with each price board that names another version than the one kept. */
export function ShopInfoKeeper(): null {
  const dispatch = useAppDispatch();
  const newerBoard = useAppSelector(({ prices: { board, connection }, shopInfo: { info } }) =>
    connection === 'up' && board?.shop.version !== info?.version ? board : null,
  );

  useEffect(() => {
    if (newerBoard) dispatch(shopInfoApi.util.prefetch('shopInfo', undefined, { force: true }));
  }, [dispatch, newerBoard]);

  return null;
}
