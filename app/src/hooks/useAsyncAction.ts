import { useRef, useState } from 'react';

/** Wraps `action` so that a call is ignored while the previous one is pending. `action` handles its own errors. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): [runAction: (...actionArguments: Arguments) => void, isPending: boolean] {
  const [isPending, setIsPending] = useState(false);
  // State lags by one render, which would admit a second tap in the same frame.
  const isPendingRef = useRef(false);

  function runAction(...actionArguments: Arguments): void {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    void action(...actionArguments).finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  }

  return [runAction, isPending];
}
