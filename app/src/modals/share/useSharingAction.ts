import { useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { SharingOutcome } from '../../sharing/sendRequest';

/** Like `useAsyncAction`, with the latest outcome. It is null while pending, so a repeated failure is announced again. */
export function useSharingAction(
  action: () => Promise<SharingOutcome>,
): [runAction: () => void, isPending: boolean, outcome: SharingOutcome | null] {
  const [outcome, setOutcome] = useState<SharingOutcome | null>(null);
  const [runAction, isPending] = useAsyncAction(async () => setOutcome(await action()));
  return [runAction, isPending, isPending ? null : outcome];
}
