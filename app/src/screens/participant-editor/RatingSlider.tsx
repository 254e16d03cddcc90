import { MAX_RATING, RATING_STEP, roundToRatingStep, type Category } from '@rankshape/core';
import Slider from '@react-native-community/slider';
import { useRef, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { MIN_TOUCH_SIZE, useColors } from '../../theme';
import { describeRating } from '../../translations/descriptions';
import type { ParticipantDraft } from './participantDraft';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const THUMB_SIZE = 26;

interface RatingSliderProps {
  draft: ParticipantDraft;
  category: Category;
  /** It does not follow a drag, during which the native slider moves its own thumb. */
  savedRating: number | null;
  isRated: boolean;
}

export function RatingSlider({ draft, category, savedRating, isRated }: RatingSliderProps): ReactElement {
  const colors = useColors();
  const isSliding = useRef(false);

  function changeRating(value: number): void {
    // The native value is a float that can miss the step: iOS defaults its lower limit to FLT_MIN, not 0.
    draft.setRating(category.id, roundToRatingStep(value));
    // A screen reader or a hardware keyboard changes the value without start and completion events.
    if (!isSliding.current) draft.saveChanges();
  }

  // The event's value is ignored: on iOS a touch that a scroll cancels also completes, and must not rate.
  function handleSlidingComplete(): void {
    isSliding.current = false;
    draft.saveChanges();
    Keyboard.dismiss();
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? RATING_STEP : -RATING_STEP;
    changeRating(Math.min(MAX_RATING, Math.max(0, (savedRating ?? 0) + step)));
  }

  // The wrapper is the accessible element, because the native slider announces percentages and has no unrated
  // state. iOS derives the adjustable trait from accessibilityRole, and not from role="slider".
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={category.name}
      aria-valuetext={describeRating(savedRating)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <View aria-hidden>
        <Slider
          value={savedRating ?? 0}
          maximumValue={MAX_RATING}
          step={RATING_STEP}
          tapToSeek
          onSlidingStart={() => {
            isSliding.current = true;
          }}
          onValueChange={changeRating}
          onSlidingComplete={handleSlidingComplete}
          minimumTrackTintColor={colors.accent}
          // Android's system track is translucent, so it needs a darker tint.
          maximumTrackTintColor={Platform.OS === 'android' ? colors.textSecondary : colors.border}
          thumbTintColor={isRated ? colors.accent : colors.controlBorder}
          thumbSize={THUMB_SIZE}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH_SIZE } });
