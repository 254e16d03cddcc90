import { useLayoutEffect, useState } from 'preact/hooks';
import { resolveStep, type Step, type StepContext } from './steps';

interface HistoryEntry {
  step: Step;
  previousStep?: Step;
}

interface StepHistory {
  step: Step;
  openStep: (step: Step) => void;
  /** Like `openStep`, but pops the history entry when `step` is the previous one. */
  returnToStep: (step: Step) => void;
}

function readHistoryEntry(): HistoryEntry {
  return history.state ?? { step: 'start' };
}

/** Keeps the step in `history.state`, which survives a reload and leaves the URL unchanged for sharing. */
export function useStepHistory(context: StepContext): StepHistory {
  const [entry, setEntry] = useState(readHistoryEntry);
  const step = resolveStep(entry.step, context);

  // The redirect is permanent. Otherwise the first character of a nickname would leave the start step.
  if (step !== entry.step) setEntry({ step });

  useLayoutEffect(() => history.replaceState(entry, ''), [entry]);

  useLayoutEffect(() => {
    const handlePopState = (): void => setEntry(readHistoryEntry());
    window.addEventListener('popstate', handlePopState);
    return () => window.removeEventListener('popstate', handlePopState);
  }, []);

  function openStep(nextStep: Step): void {
    const nextEntry = { step: nextStep, previousStep: readHistoryEntry().step };
    history.pushState(nextEntry, '');
    setEntry(nextEntry);
    window.scrollTo(0, 0);
  }

  function returnToStep(targetStep: Step): void {
    if (entry.previousStep === targetStep) history.back();
    else openStep(targetStep);
  }

  return { step, openStep, returnToStep };
}
