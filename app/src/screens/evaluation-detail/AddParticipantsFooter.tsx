import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ScreenFooter } from '../../components/ScreenFooter';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useParticipantNavigation } from '../../navigation/useParticipantNavigation';
import { getText } from '../../translations/getText';

export function AddParticipantsFooter({ evaluationId }: { evaluationId: string }): ReactElement {
  const navigation = useAppNavigation();
  const { openNewParticipant } = useParticipantNavigation(evaluationId);
  return (
    <ScreenFooter>
      <Button
        variant="secondary"
        icon="playlist-plus"
        label={getText('participants.addList')}
        onPress={() => navigation.navigate('AddList', { evaluationId })}
      />
      <Button icon="plus" label={getText('participants.add')} onPress={openNewParticipant} />
    </ScreenFooter>
  );
}
