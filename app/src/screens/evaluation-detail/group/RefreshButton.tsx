import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useIsNarrowLayout } from '../../../hooks/layoutHooks';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useShowSnackbar } from '../../../modals/SnackbarHost';
import { describeFailure } from '../../../sharing/sharingDescriptions';
import type { VoteSync } from '../../../sharing/useVoteSync';
import { createThemedStyles, MAX_PINNED_FONT_SCALE, MIN_TOUCH_SIZE, RADII, useColors } from '../../../theme';
import { getText } from '../../../translations/getText';

export function RefreshButton({ sync }: { sync: VoteSync }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isNarrow = useIsNarrowLayout();
  const showSnackbar = useShowSnackbar();
  const [refreshVotes, isRefreshing] = useAsyncAction(async () => {
    const outcome = await sync.refreshVotes();
    if (outcome !== 'ok') showSnackbar({ message: describeFailure(outcome) });
  });
  return (
    <Touchable
      aria-label={getText('group.refresh')}
      aria-busy={isRefreshing}
      onPress={() => refreshVotes()}
      style={styles.touchTarget}
    >
      <View style={[styles.button, isNarrow && styles.roundButton]}>
        <View style={styles.icon}>
          {isRefreshing ? (
            <ActivityIndicator color={colors.accent} />
          ) : (
            <Icon name="refresh" size={18} color="accent" />
          )}
        </View>
        {!isNarrow && (
          <AppText variant="captionStrong" color="accent" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {getText('group.refresh')}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 10,
    paddingRight: 14,
    paddingVertical: 7,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentSurface,
  },
  roundButton: { paddingLeft: 11, paddingRight: 11, paddingVertical: 11 },
  icon: { width: 20, height: 20, alignItems: 'center', justifyContent: 'center' },
}));
