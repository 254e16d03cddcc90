import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { ParticipantEditor } from './ParticipantEditor';

export function ParticipantEditorScreen({ route }: ScreenProps<'ParticipantEditor'>): ReactElement {
  // "Next participant" changes the route's parameters, and the key gives each participant fresh state.
  return <ParticipantEditor key={route.params.participantId} {...route.params} />;
}
