import {useEffect, useState} from 'react';

const UPDATE_INTERVAL_MS = 15_000;

/** The current time in milliseconds, for content that expires while it is shown. */
export const useCurrentTime = () => {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
};
