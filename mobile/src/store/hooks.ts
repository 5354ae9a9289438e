import { useDispatch, useSelector } from 'react-redux';
import type { AppDispatch, RootState } from './createAppStore';
import type { SessionUser } from './session';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** Whether a slice has been read from the device. An edit made before that would be lost to the saved data. */
export function useRestored(slice: Exclude<keyof RootState, 'api'>): boolean {
  return useAppSelector((state) => state[slice]._persist?.rehydrated ?? false);
}

export function useUser(): SessionUser | null {
  return useAppSelector((state) => state.session.user);
}
