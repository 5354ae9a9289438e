import { useAppSelector } from '../../store/hooks';

/** The inner diameter that the customer saved on this device, in mm. */
export function useMySize(): number | null {
  return useAppSelector((state) => state.preferences.mySizeMm);
}

/** The least diameter that goes over the customer's hand: as the guide measured it, or else their size. */
export function useLeastSize(): number | null {
  return useAppSelector(
    ({ preferences }) => preferences.mySizeMm && (preferences.myLeastMm ?? preferences.mySizeMm),
  );
}
