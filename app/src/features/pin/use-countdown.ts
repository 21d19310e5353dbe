// Counts whole seconds down to zero.
import { useEffect, useState } from 'react';

export function useCountdown(): [secondsLeft: number, start: (seconds: number) => void] {
  const [{ endsAt, secondsLeft }, setCount] = useState({ endsAt: 0, secondsLeft: 0 });
  const isRunning = secondsLeft > 0;
  useEffect(() => {
    if (!isRunning) return;
    // Timers stop while the app is away, so each tick reads the clock.
    const ticking = setInterval(
      () => setCount({ endsAt, secondsLeft: Math.max(0, Math.ceil((endsAt - Date.now()) / 1000)) }),
      500,
    );
    return () => clearInterval(ticking);
  }, [endsAt, isRunning]);
  return [
    secondsLeft,
    (seconds) => setCount({ endsAt: Date.now() + seconds * 1000, secondsLeft: seconds }),
  ];
}
