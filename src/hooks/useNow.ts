import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

const TICK_INTERVAL_MS = 60_000;

/** Returns the time in epoch milliseconds, updated each minute in the foreground and on return to it. */
export default function useNow(): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    function updateNow(): void {
      if (AppState.currentState !== 'background') {
        setNow(Date.now());
      }
    }
    const interval = setInterval(updateNow, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, []);

  return now;
}
