import type { VNode } from 'preact';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';
import type { SubmitError } from '../ballot/submitVote';
import { Notice } from '../components/Notice';
import { formatMessage, messages } from '../translations/messages';
import './SubmitBar.css';

interface SubmitBarProps {
  unansweredCount: number;
  isSubmitting: boolean;
  error: SubmitError | null;
  onSkipUnanswered: () => void;
  onSubmit: () => void;
}

export function SubmitBar({
  unansweredCount,
  isSubmitting,
  error,
  onSkipUnanswered,
  onSubmit,
}: SubmitBarProps): VNode {
  const submitButtonRef = useRef<HTMLButtonElement>(null);
  const [hasSkippedUnanswered, setHasSkippedUnanswered] = useState(false);
  const submitLabel = error ? messages.actions.retry : messages.review.submit;

  // The skip button unmounts when it is pressed, which would drop keyboard focus.
  useLayoutEffect(() => {
    if (hasSkippedUnanswered) submitButtonRef.current?.focus({ preventScroll: true });
  }, [hasSkippedUnanswered]);

  function handleSkip(): void {
    onSkipUnanswered();
    setHasSkippedUnanswered(true);
  }

  // Submit appears where Review was, so the second click of a double click is ignored.
  function handleSubmit({ detail: clickCount }: MouseEvent): void {
    if (!isSubmitting && clickCount <= 1) onSubmit();
  }

  return (
    <div className="submit-bar">
      {error && (
        <div role="alert">
          <Notice severity="warning" message={messages.submitErrors[error]} />
        </div>
      )}
      {unansweredCount > 0 && (
        <div className="action-line">
          <p className="caption warning-text">
            {formatMessage(messages.review.remaining, { count: unansweredCount })}
          </p>
          <button className="text-button link-text" onClick={handleSkip}>
            {messages.review.skipRemaining}
          </button>
        </div>
      )}
      <button
        ref={submitButtonRef}
        className="button button-primary"
        disabled={unansweredCount > 0}
        // Unlike `disabled`, this keeps focus on the button for a retry.
        aria-disabled={isSubmitting || undefined}
        onClick={handleSubmit}
      >
        {isSubmitting && <span className="spinner" />}
        {isSubmitting ? messages.review.submitting : submitLabel}
      </button>
    </div>
  );
}
