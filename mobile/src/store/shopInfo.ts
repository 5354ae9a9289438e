import type { ShopInfo } from '@gold-shop/core/shop/schemas';
import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { shopInfoApi } from '../api/shopInfo';
import { useAppSelector } from './hooks';

const initialState: { info: ShopInfo | null } = { info: null };
const { shopInfo, changeShopInfo } = shopInfoApi.endpoints;

/** The shop's details as last received, so that its phone, address and hours show offline. */
export const shopInfoSlice = createSlice({
  name: 'shopInfo',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder.addMatcher(
      isAnyOf(shopInfo.matchFulfilled, changeShopInfo.matchFulfilled),
      (state, { payload }) => {
        // A Wi-Fi login page also answers 200.
        if (Array.isArray(payload.phones)) state.info = payload;
      },
    ),
});

/** Undefined until the shop has been reached once. `ShopInfoKeeper` keeps it current. */
export function useShopInfo(): ShopInfo | undefined {
  return useAppSelector((state) => state.shopInfo.info ?? undefined);
}
