import { createContext, useContext, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { StoreState, Runtime } from './runtime';
import { findEvaluationWithRubric, getEvaluationWithRubric, type EvaluationWithRubric } from './selectors';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime must be called inside RuntimeContext');
  return runtime;
}

/** Re-renders when the result of `selector` differs by shallow comparison. */
export function useAppStore<T>(selector: (state: StoreState) => T): T {
  return useStore(useRuntime().store, useShallow(selector));
}

/** After the evaluation is deleted, returns its value at mount, so that a closing screen can still render. */
export function useEvaluation(evaluationId: string): EvaluationWithRubric {
  const { store } = useRuntime();
  const [initialValue] = useState(() => getEvaluationWithRubric(store.getState(), evaluationId));
  return useAppStore((state) => findEvaluationWithRubric(state, evaluationId) ?? initialValue);
}
