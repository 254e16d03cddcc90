import type { ActiveShare } from '../storage/shareRecord';
import { useAppStore } from '../store/hooks';
import { findActiveShare } from './shareSelectors';

export function useActiveShare(evaluationId: string): ActiveShare | undefined {
  return useAppStore((state) => findActiveShare(state, evaluationId));
}
