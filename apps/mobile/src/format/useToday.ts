import { localDayOf, type Day } from '@terrain/analytics';
import { useEffect, useState } from 'react';

/** The phone's calendar date, which moves on at midnight. */
export function useToday(): Day {
  const [today, setToday] = useState(() => localDayOf(new Date()));
  useEffect(() => {
    const timer = setInterval(() => setToday(localDayOf(new Date())), 30_000);
    return () => clearInterval(timer);
  }, []);
  return today;
}
