import { useEffect, useState } from "react";
import { serverNow } from "../services/clock";

/** The server's time, drawn afresh at each interval. */
export function useNow(intervalMs = 1000): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
