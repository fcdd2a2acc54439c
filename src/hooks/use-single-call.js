import { useRef } from 'react';

/** Wraps an action that closes its screen or sheet, so that a second tap during the transition does nothing. */
export function useSingleCall(callback) {
  const wasCalledRef = useRef(false);

  return function callOnce(...parameters) {
    if (!wasCalledRef.current) {
      wasCalledRef.current = true;
      callback(...parameters);
    }
  };
}
