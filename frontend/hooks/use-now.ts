import { useEffect, useState } from "react";

const MINUTE = 60_000;

/** The time in milliseconds, renewed each minute, so that "5 min ago" does not stand still. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE);
    return () => clearInterval(timer);
  }, []);
  return now;
}
