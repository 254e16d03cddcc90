import type { ReactElement } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII, useColors } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  message: string;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
  style?: StyleProp<ViewStyle>;
}

/** An inline warning. The action moves below the message when both do not fit on one row. */
export function Banner({ icon, message, action, style }: BannerProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  useAnnouncement(message);
  return (
    <View style={[styles.banner, style]}>
      <View style={styles.messageRow}>
        <Icon name={icon} size={20} color="warningText" />
        <AppText variant="caption" color="warningText" style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={action.onPress}
          disabled={action.isLoading}
          aria-busy={action.isLoading}
          style={styles.action}
        >
          {action.isLoading && <ActivityIndicator size="small" color={colors.warningText} />}
          <AppText variant="captionStrong" color="warningText">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 12,
    paddingHorizontal: 12,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.warningBorder,
    backgroundColor: colors.warningSurface,
  },
  messageRow: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexBasis: 160,
    gap: 8,
    paddingVertical: 12,
  },
  message: { flex: 1 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
  },
}));
