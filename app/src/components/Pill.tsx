import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, MAX_PINNED_FONT_SCALE, RADII } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface PillProps {
  label: string;
  icon?: IconName;
  variant?: 'accent' | 'outline' | 'neutral';
}

/** A non-interactive badge. */
export function Pill({ label, icon, variant = 'accent' }: PillProps): ReactElement {
  const styles = useStyles();
  const color = variant === 'neutral' ? 'textSecondary' : 'accent';
  return (
    <View style={[styles.pill, styles[variant]]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  accent: { backgroundColor: colors.accentSurface, borderColor: colors.accentBorder },
  outline: { backgroundColor: colors.surface, borderColor: colors.accentBorder },
  neutral: { backgroundColor: colors.surface, borderColor: colors.border },
  label: { fontSize: 12, flexShrink: 1 },
}));
