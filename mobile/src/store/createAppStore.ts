import {
  combineReducers,
  configureStore,
  type EnhancedStore,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { shopApi } from '../api/shopApi';
import { onSavedByOtherTab } from '../platform/otherTabs';
import { calculatorSlice } from './calculator';
import { cartSlice } from './cart';
import { checkoutSlice } from './checkout';
import { keptOnDevice, savedByOtherTab } from './deviceStorage';
import { pinnedRowsSlice } from './pinnedRows';
import { portfolioSlice } from './portfolio';
import { preferencesSlice } from './preferences';
import { addRowsToCache, pricesSlice } from './prices';
import { sessionSlice } from './session';
import { shopInfoSlice } from './shopInfo';

const reducer = combineReducers({
  preferences: keptOnDevice(preferencesSlice, { newestWins: true }),
  session: keptOnDevice(sessionSlice, { only: ['user', 'pendingCode', 'deleting'], newestWins: true }),
  prices: keptOnDevice(pricesSlice, {
    only: ['board', 'clockOffsetMs'],
    newestWins: true,
    cache: true,
    migrations: { 2: addRowsToCache },
  }),
  shopInfo: keptOnDevice(shopInfoSlice, { newestWins: true, cache: true }),
  pinnedRows: keptOnDevice(pinnedRowsSlice, { followsOtherTabs: true }),
  cart: keptOnDevice(cartSlice, { followsOtherTabs: true }),
  checkout: keptOnDevice(checkoutSlice),
  portfolio: keptOnDevice(portfolioSlice, { followsOtherTabs: true }),
  calculator: keptOnDevice(calculatorSlice, { followsOtherTabs: true }),
  [shopApi.reducerPath]: shopApi.reducer,
});

interface ThunkTools {
  /** Resolves once the device holds the state as it now stands. */
  saveNow(): Promise<unknown>;
}

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkTools, UnknownAction>;
export type AppThunk<Result = void> = (
  dispatch: AppDispatch,
  getState: () => RootState,
  tools: ThunkTools,
) => Result;
export type AppStore = EnhancedStore<RootState>;

export function createAppStore(): AppStore {
  const tools: ThunkTools = { saveNow: () => persistor.flush() };
  const store = configureStore({
    reducer,
    devTools: false,
    // redux-persist's actions carry functions, and uploads carry files.
    middleware: (defaults) =>
      defaults({ serializableCheck: false, immutableCheck: false, thunk: { extraArgument: tools } }).concat(
        shopApi.middleware,
      ),
  });
  const persistor = persistStore(store);
  onSavedByOtherTab((key, saved) => store.dispatch(savedByOtherTab({ key, saved })));
  return store;
}
