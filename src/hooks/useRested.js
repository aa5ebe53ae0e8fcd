import {useEffect, useState} from 'react';

/** The last value that stayed the same for `restMs`. */
export const useRested = (value, restMs) => {
  const [rested, setRested] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setRested(value), restMs);
    return () => clearTimeout(timer);
  }, [value, restMs]);
  return rested;
};
