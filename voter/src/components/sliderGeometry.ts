import { MAX_RATING, roundToRatingStep } from '@rankshape/core';

/** The horizontal range of the thumb's center, in viewport pixels. */
export interface TrackBounds {
  left: number;
  width: number;
}

/** Half of `--thumb-size` in RatingSlider.css. */
const THUMB_RADIUS = 14;
/** The distance in pixels that a touch moves before it counts as a drag or a scroll. */
const TOUCH_SLOP = 8;
/** A drag moves at least this many times farther horizontally than vertically. */
const MIN_DRAG_RATIO = 1.5;

export function getRatingAtPosition(clientX: number, track: TrackBounds): number {
  const fraction = Math.min(1, Math.max(0, (clientX - track.left) / track.width));
  return roundToRatingStep(fraction * MAX_RATING);
}

/** A press anywhere on the thumb selects `thumbRating`, although the thumb is wider than one step. */
export function getPressedRating(clientX: number, track: TrackBounds, thumbRating: number): number {
  const thumbX = track.left + (thumbRating / MAX_RATING) * track.width;
  return Math.abs(clientX - thumbX) <= THUMB_RADIUS ? thumbRating : getRatingAtPosition(clientX, track);
}

export type GestureType = 'undecided' | 'drag' | 'scroll';

/** Classifies a touch by its displacement. A shallow diagonal stays undecided, as the browser may yet scroll. */
export function classifyGesture(deltaX: number, deltaY: number): GestureType {
  const distanceX = Math.abs(deltaX);
  const distanceY = Math.abs(deltaY);
  if (distanceY >= TOUCH_SLOP && distanceY >= distanceX) return 'scroll';
  if (distanceX >= TOUCH_SLOP && distanceX >= distanceY * MIN_DRAG_RATIO) return 'drag';
  return 'undecided';
}
