import { TEXT_LIMITS } from '@rankshape/core';
import type { ReactElement, Ref } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';
import { getTextErrorMessage } from '../../components/getTextErrorMessage';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { getText } from '../../translations/getText';
import type { ParticipantDraft } from './participantDraft';

export function NoteField({ draft, ref }: { draft: ParticipantDraft; ref: Ref<TextInput> }): ReactElement {
  const note = useStore(draft.store, (participant) => participant.note);
  return (
    <Section title={getText('common.note')}>
      <TextField
        ref={ref}
        label={getText('common.note')}
        placeholder={getText('editor.notePlaceholder')}
        value={note}
        onChangeText={(text) => draft.setText({ note: text })}
        errorMessage={getTextErrorMessage(note, TEXT_LIMITS.participantNote)}
        multiline
      />
    </Section>
  );
}
