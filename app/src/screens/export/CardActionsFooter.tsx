import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ScreenFooter } from '../../components/ScreenFooter';
import { getText } from '../../translations/getText';
import type { CardActionStatus } from './useCardActions';

interface CardActionsFooterProps {
  status: CardActionStatus;
  cardCount: number;
  onShare: () => void;
  onSave: () => void;
}

export function CardActionsFooter({
  status,
  cardCount,
  onShare,
  onSave,
}: CardActionsFooterProps): ReactElement {
  const saveLabel =
    status.name === 'saving' && status.cards.length > 1
      ? getText('export.position', { cardNumber: status.savedCount + 1, cardCount: status.cards.length })
      : getText('export.save', { count: cardCount });
  return (
    <ScreenFooter>
      <Button
        variant="secondary"
        icon="share-variant-outline"
        label={getText('export.share')}
        isLoading={status.name === 'sharing'}
        onPress={onShare}
      />
      <Button
        icon="tray-arrow-down"
        label={saveLabel}
        isLoading={status.name === 'saving'}
        onPress={onSave}
      />
    </ScreenFooter>
  );
}
