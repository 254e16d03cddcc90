import { MAX_RATING, RATING_STEP } from '@rankshape/core';
import type { TargetedPointerEvent, VNode } from 'preact';
import { useRef } from 'preact/hooks';
import { classifyGesture, getPressedRating, getRatingAtPosition, type GestureType } from './sliderGeometry';
import './RatingSlider.css';

/** Keys that select 0 on an unrated slider. The input is already at 0, so they fire no `input` event. */
const ZERO_KEYS = ['ArrowLeft', 'ArrowDown', 'PageDown', 'Home', 'Enter'];

interface Gesture {
  type: GestureType;
  startX: number;
  startY: number;
  /** The `onRevert` of the render in which the gesture began. */
  revert?: () => void;
}

interface RatingSliderProps {
  label: string;
  valueText: string;
  rating: number | null;
  onChange: (rating: number) => void;
  /** Restores the answer as of this render. Called when the browser turns a drag into a scroll or a zoom. */
  onRevert: () => void;
}

/**
 * A transparent range input serves the keyboard and screen readers. Pointer input bypasses it, because a native
 * range ignores track taps in iOS Safari and reports no tap on its thumb.
 */
export function RatingSlider({ label, valueText, rating, onChange, onRevert }: RatingSliderProps): VNode {
  const inputRef = useRef<HTMLInputElement>(null);
  const trackRef = useRef<HTMLDivElement>(null);
  const gestureRef = useRef<Gesture>({ type: 'undecided', startX: 0, startY: 0 });
  const thumbRating = rating ?? 0;

  function selectRating(nextRating: number): void {
    if (nextRating !== rating) onChange(nextRating);
  }

  function pressTrack(clientX: number): void {
    if (!trackRef.current) return;
    selectRating(getPressedRating(clientX, trackRef.current.getBoundingClientRect(), thumbRating));
  }

  function handlePointerDown(event: TargetedPointerEvent<HTMLDivElement>): void {
    if (event.button !== 0) return;
    const isMouse = event.pointerType === 'mouse';
    gestureRef.current = {
      type: isMouse ? 'drag' : 'undecided',
      startX: event.clientX,
      startY: event.clientY,
      revert: onRevert,
    };
    event.currentTarget.setPointerCapture(event.pointerId);
    if (isMouse) pressTrack(event.clientX);
  }

  function handlePointerMove(event: TargetedPointerEvent<HTMLDivElement>): void {
    if (!trackRef.current || !event.currentTarget.hasPointerCapture(event.pointerId)) return;
    const gesture = gestureRef.current;
    if (gesture.type === 'undecided') {
      gesture.type = classifyGesture(event.clientX - gesture.startX, event.clientY - gesture.startY);
    }
    if (gesture.type === 'drag') {
      selectRating(getRatingAtPosition(event.clientX, trackRef.current.getBoundingClientRect()));
    }
  }

  function handlePointerCancel(): void {
    if (gestureRef.current.type === 'drag') gestureRef.current.revert?.();
  }

  // A tap is read from `click`, not `pointerup`: browsers fire no click for a touch that starts or stops a scroll.
  function handleClick(event: MouseEvent): void {
    // Only assistive technology can click the input, and its click has no meaningful position.
    if (event.target === inputRef.current) selectRating(thumbRating);
    else if (gestureRef.current.type === 'undecided') pressTrack(event.clientX);
    inputRef.current?.focus({ preventScroll: true });
  }

  return (
    <div
      className={rating === null ? 'slider slider-unrated' : 'slider'}
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onPointerCancel={handlePointerCancel}
      onClick={handleClick}
    >
      <input
        ref={inputRef}
        type="range"
        min={0}
        max={MAX_RATING}
        step={RATING_STEP}
        value={thumbRating}
        aria-label={label}
        aria-valuetext={valueText}
        onInput={(event) => selectRating(event.currentTarget.valueAsNumber)}
        onKeyDown={(event) => {
          if (rating === null && ZERO_KEYS.includes(event.key) && !event.altKey && !event.metaKey)
            onChange(0);
        }}
      />
      <div
        ref={trackRef}
        className="slider-track"
        style={{ '--position': `${(thumbRating / MAX_RATING) * 100}%` }}
      >
        <div className="slider-thumb" />
      </div>
    </div>
  );
}
