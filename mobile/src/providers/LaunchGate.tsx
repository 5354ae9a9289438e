import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useRestored } from '../store/hooks';
import { FONT_FILES } from '../theme/fonts';

// Slow storage delays the saved data, never the app.
const LONGEST_WAIT_MS = 1500;

void preventAutoHideAsync();

/** Holds the splash until the first frame can show the chosen theme and the cached prices. */
export function LaunchGate({ children }: PropsWithChildren): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const restored = [useRestored('preferences'), useRestored('session'), useRestored('prices')].every(Boolean);
  const [waitedEnough, setWaitedEnough] = useState(false);
  const ready = (fontsLoaded || fontError !== null) && (restored || waitedEnough);

  useEffect(() => {
    if (ready) return hide();
    const timer = setTimeout(() => setWaitedEnough(true), LONGEST_WAIT_MS);
    return () => clearTimeout(timer);
  }, [ready]);

  return ready ? children : null;
}
