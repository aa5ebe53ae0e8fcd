import {useEffect, useState} from 'react';

const TICK_MS = 250;

/**
 * Seconds left of `totalSec`, below zero once they are over. It reads the wall
 * clock, so it stays right while the phone is locked in a pocket.
 */
export const useCountdown = (totalSec, isRunning) => {
  const [spentMs, setSpentMs] = useState(0);

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    let lastMs = Date.now();
    const timer = setInterval(() => {
      const passedMs = Date.now() - lastMs;
      lastMs += passedMs;
      setSpentMs(before => before + passedMs);
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return Math.ceil(totalSec - spentMs / 1000);
};
