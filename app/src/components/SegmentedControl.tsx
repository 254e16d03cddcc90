import type { ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_PINNED_FONT_SCALE, MIN_TOUCH_SIZE, RADII, useColors, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** The window width that the four segments of an evaluation need at the default text size. */
const FOUR_SEGMENTS_WIDTH = 320;

/** iOS has no tab trait. */
const SEGMENT_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const VARIANTS = {
  header: { track: 'gradientSurface', thumb: 'onGradient', text: 'onGradient', selectedText: 'onTier' },
  surface: { track: 'border', thumb: 'surface', text: 'textSecondary', selectedText: 'text' },
} satisfies Record<string, Record<string, ColorName>>;

interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  variant?: keyof typeof VARIANTS;
}

/** Scrolls horizontally when the labels are wider than the screen. */
export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onSelect,
  variant = 'surface',
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useColors();
  const widthRatio = useWindowDimensions().width / FOUR_SEGMENTS_WIDTH;
  const maxFontScale = Math.max(1, Math.min(MAX_PINNED_FONT_SCALE, widthRatio));
  const { track, thumb, text, selectedText } = VARIANTS[variant];
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors[track] }]}>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {options.map(({ value, label }) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value}
              role={SEGMENT_ROLE}
              aria-selected={isSelected}
              onPress={() => onSelect(value)}
              style={styles.segment}
            >
              <View style={[styles.thumb, isSelected && { backgroundColor: colors[thumb] }]}>
                <AppText
                  variant="captionStrong"
                  color={isSelected ? selectedText : text}
                  maxFontSizeMultiplier={maxFontScale}
                >
                  {label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADII.card, overflow: 'hidden' },
  content: { flexGrow: 1, paddingHorizontal: 3 },
  segment: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, paddingVertical: 3 },
  thumb: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 6, borderRadius: 9 },
});
