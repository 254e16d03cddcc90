import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getText } from '../../translations/getText';

interface CardPagerProps {
  cardIndex: number;
  cardCount: number;
  onSelect: (cardIndex: number) => void;
}

export function CardPager({ cardIndex, cardCount, onSelect }: CardPagerProps): ReactElement {
  const position = { cardNumber: cardIndex + 1, cardCount };
  useAnnouncement(getText('export.card.position', position));
  return (
    <View style={styles.pager}>
      <IconButton
        variant="muted"
        icon="chevron-left"
        label={getText('export.previousCard')}
        isDisabled={cardIndex === 0}
        onPress={() => onSelect(cardIndex - 1)}
      />
      <AppText variant="captionStrong" style={styles.position}>
        {getText('export.position', position)}
      </AppText>
      <IconButton
        variant="muted"
        icon="chevron-right"
        label={getText('export.nextCard')}
        isDisabled={cardIndex === cardCount - 1}
        onPress={() => onSelect(cardIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  position: { minWidth: 64, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
