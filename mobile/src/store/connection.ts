import { isUnanswered } from '../api/failure';
import type { RootState } from './createAppStore';

export const selectIsOffline = (state: RootState): boolean => state.prices.connection === 'down';

export const selectHasUnansweredQuery = (state: RootState): boolean =>
  Object.values(state.api.queries).some((query) => query?.error && isUnanswered(query.error));
