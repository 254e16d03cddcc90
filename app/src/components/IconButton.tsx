import type { ReactElement } from 'react';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'muted' | 'header';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={variant === 'header' ? 'onGradient' : 'textSecondary'} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
  },
  plain: {},
  muted: { backgroundColor: colors.surfaceMuted },
  header: { backgroundColor: colors.gradientSurface, borderColor: colors.gradientBorder, borderWidth: 1 },
  disabled: { opacity: 0.35 },
}));
