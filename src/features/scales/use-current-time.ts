import { useEffect, useState } from 'react';

const REFRESH_INTERVAL_MS = 5000;

export function useCurrentTime(): number {
  const [time, setTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setTime(Date.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return time;
}
