import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GradientHeader } from '../../components/GradientHeader';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { buildCards, CARD_KINDS, type CardKind } from '../../export/cards';
import type { ResultSource } from '../../export/exportResults';
import type { ScreenProps } from '../../navigation/routes';
import { refreshShare } from '../../sharing/refreshShare';
import { useRuntime } from '../../store/hooks';
import { SCREEN_PADDING } from '../../theme';
import { getText } from '../../translations/getText';
import { CaptureLayer } from './CaptureLayer';
import { CardActionsFooter } from './CardActionsFooter';
import { CardHint } from './CardHint';
import { CardPager } from './CardPager';
import { CardPreview } from './CardPreview';
import { CsvExportRow } from './CsvExportRow';
import { NoRatingsState } from './NoRatingsState';
import { SaveErrorBanner } from './SaveErrorBanner';
import { SourceChips } from './SourceChips';
import { useCardActions } from './useCardActions';
import { useExportResults } from './useExportResults';

export function ExportScreen({ navigation, route }: ScreenProps<'Export'>): ReactElement {
  const { evaluationId, source = 'owner', card: cardKind = 'topFive' } = route.params;
  const runtime = useRuntime();
  const insets = useSafeAreaInsets();
  const { results, hasGroupResults } = useExportResults(evaluationId, source);
  const { status, captureRequest, saveCards, shareCard } = useCardActions();
  const cards = useMemo(() => buildCards(results, cardKind), [results, cardKind]);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const cardIndex = Math.min(selectedIndex, cards.length - 1);
  const card = cards[cardIndex];

  // Only once: polling would change the cards while they are being saved.
  useEffect(() => {
    void refreshShare(runtime, evaluationId);
  }, [runtime, evaluationId]);

  function selectCards(params: { card?: CardKind; source?: ResultSource }): void {
    setSelectedIndex(0);
    navigation.setParams(params);
  }

  return (
    <View style={styles.container}>
      {captureRequest && <CaptureLayer {...captureRequest} />}
      <Screen header={<GradientHeader leaveButton="close" title={getText('detail.export')} />}>
        <ScrollView
          contentContainerStyle={[styles.content, !card && { paddingBottom: SCREEN_PADDING + insets.bottom }]}
        >
          <SegmentedControl
            options={CARD_KINDS.map((value) => ({ value, label: getText(`export.kinds.${value}`) }))}
            selectedValue={cardKind}
            onSelect={(value) => selectCards({ card: value })}
          />
          {card ? (
            <CardPreview card={card} />
          ) : (
            <NoRatingsState source={results.source} onClose={navigation.goBack} />
          )}
          {cards.length > 1 && (
            <CardPager cardIndex={cardIndex} cardCount={cards.length} onSelect={setSelectedIndex} />
          )}
          {hasGroupResults && (
            <SourceChips
              selectedSource={results.source}
              onSelect={(value) => selectCards({ source: value })}
            />
          )}
          {card && <CardHint card={card} cardCount={cards.length} />}
          {card && <CsvExportRow results={results} />}
        </ScrollView>
        <SaveErrorBanner status={status} onRetry={saveCards} />
        {card && (
          <CardActionsFooter
            status={status}
            cardCount={cards.length}
            onShare={() => shareCard(card)}
            onSave={() => saveCards(cards, 0)}
          />
        )}
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 }, content: { padding: SCREEN_PADDING, gap: 12 } });
