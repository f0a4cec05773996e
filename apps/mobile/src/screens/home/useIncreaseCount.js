import { useState } from 'react';

/**
 * @param {number} value
 * @param {number} [initialValue] What the first `value` is compared with.
 * @returns {number} How often `value` has increased. As a `key`, it replays a mount animation.
 */
export function useIncreaseCount(value, initialValue = value) {
  const [previousValue, setPreviousValue] = useState(initialValue);
  const [increaseCount, setIncreaseCount] = useState(0);

  if (value !== previousValue) {
    setPreviousValue(value);
    setIncreaseCount(value > previousValue ? increaseCount + 1 : increaseCount);
  }
  return increaseCount;
}
