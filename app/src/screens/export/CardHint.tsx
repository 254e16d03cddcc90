import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import type { ExportCard } from '../../export/cards';
import { TOP_ENTRY_COUNT } from '../../export/topFiveLayout';
import { getText } from '../../translations/getText';

function getHint({ body }: ExportCard, cardCount: number): string | null {
  if (cardCount > 1) return getText('export.pagedHint', { cardCount });
  if (body.kind === 'topFive' && body.rows.length < TOP_ENTRY_COUNT)
    return getText('export.fewRatedHint', { count: body.rows.length });
  return null;
}

/** Explains a top five with fewer than five rows, or a tier list of several cards. */
export function CardHint({ card, cardCount }: { card: ExportCard; cardCount: number }): ReactElement | null {
  const hint = getHint(card, cardCount);
  if (hint === null) return null;
  return (
    <AppText variant="caption" color="textSecondary" style={styles.hint}>
      {hint}
    </AppText>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: 'center' } });
