import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { useIsNarrowLayout } from '../hooks/layoutHooks';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, RADII, TYPOGRAPHY, useColors, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'dangerSecondary' | 'text';

const VARIANTS: Record<
  ButtonVariant,
  { mode: 'contained' | 'outlined' | 'text'; fill?: ColorName; text: ColorName }
> = {
  primary: { mode: 'contained', fill: 'primaryButton', text: 'onFilled' },
  secondary: { mode: 'outlined', fill: 'surface', text: 'text' },
  danger: { mode: 'contained', fill: 'dangerButton', text: 'onFilled' },
  dangerSecondary: { mode: 'outlined', fill: 'surface', text: 'danger' },
  text: { mode: 'text', text: 'accent' },
};

/** Paper truncates a label to one line. At this scale every label fits a full-width button. */
const MAX_LABEL_FONT_SCALE = 1.4;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { mode, fill, text } = VARIANTS[variant];
  // In a narrow layout the label needs the icon's space.
  const visibleIcon = useIsNarrowLayout() ? undefined : icon;
  const hasIcon = visibleIcon !== undefined || isLoading;
  return (
    <PaperButton
      mode={mode}
      buttonColor={fill && colors[fill]}
      textColor={colors[text]}
      icon={
        visibleIcon &&
        (() => <Icon name={visibleIcon} size={20} color={isDisabled ? 'controlBorder' : text} />)
      }
      disabled={isDisabled}
      loading={isLoading}
      onPress={() => {
        if (!isLoading) onPress();
      }}
      accessibilityLabel={label}
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      compact
      style={[styles.button, style]}
      contentStyle={mode === 'text' ? styles.textContent : styles.content}
      labelStyle={[mode === 'text' ? styles.textLabel : styles.label, hasIcon && styles.labelAfterIcon]}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.card, justifyContent: 'center' },
  content: { minHeight: BUTTON_HEIGHT, paddingHorizontal: 2 },
  textContent: { minHeight: MIN_TOUCH_SIZE },
  label: TYPOGRAPHY.headline,
  textLabel: TYPOGRAPHY.label,
  labelAfterIcon: { marginLeft: 6 },
});
