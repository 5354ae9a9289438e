import { useAppSelector } from '../../store/hooks';

/** The inner diameter that the customer saved on this device, in mm. */
export function useMySize(): number | null {
  return useAppSelector((state) => state.preferences.mySizeMm);
}
