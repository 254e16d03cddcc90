import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useIsCompactLayout } from '../../hooks/layoutHooks';
import { Sheet } from '../../modals/Sheet';
import type { EvaluationWithRubric } from '../../store/selectors';
import { MAX_PINNED_FONT_SCALE } from '../../theme';
import { joinDetails, joinLabel } from '../../translations/descriptions';
import { getText } from '../../translations/getText';

/** A longer title needs more than two lines at the display size. */
const MAX_DISPLAY_TITLE_LENGTH = 36;

/** The title, rubric and note, truncated to fit the header. A press shows them in full. */
export function EvaluationSummary({ evaluation, rubric }: EvaluationWithRubric): ReactElement {
  const { title, note, participants } = evaluation;
  const isCompact = useIsCompactLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const subtitle = joinDetails(
    rubric.name,
    getText('common.participantCount', { count: participants.length }),
  );
  const titleVariant = isCompact || title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display';
  const captionProps = {
    variant: 'caption',
    color: 'onGradientSecondary',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_PINNED_FONT_SCALE,
  } as const;
  return (
    <>
      <Touchable
        aria-label={joinLabel(title, subtitle, note)}
        onPress={() => setIsSheetOpen(true)}
        style={!isCompact && styles.spacedSummary}
      >
        <AppText
          role="heading"
          variant={titleVariant}
          color="onGradient"
          numberOfLines={isCompact ? 1 : 2}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText {...captionProps}>{subtitle}</AppText>
        {note !== '' && (
          <View style={styles.noteRow}>
            <Icon name="note-text-outline" size={15} color="onGradientSecondary" />
            <AppText {...captionProps} style={styles.note}>
              {note}
            </AppText>
          </View>
        )}
      </Touchable>
      {isSheetOpen && (
        <Sheet title={title} onDismiss={() => setIsSheetOpen(false)}>
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
          <AppText selectable color={note ? 'text' : 'textSecondary'}>
            {note || getText('detail.noNote')}
          </AppText>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spacedSummary: { paddingBottom: 8 },
  noteRow: { flexDirection: 'row', alignItems: 'center', gap: 4, marginTop: 2 },
  note: { flex: 1 },
});
