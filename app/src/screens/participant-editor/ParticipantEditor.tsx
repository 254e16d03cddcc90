import { getRating, isFullyRated } from '@rankshape/core';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { CardGroup } from '../../components/Card';
import { FormFooter } from '../../components/FormFooter';
import { FormScrollView } from '../../components/FormScrollView';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { ConfirmDialog } from '../../modals/ConfirmDialog';
import type { RootStackParamList } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { useParticipantNavigation } from '../../navigation/useParticipantNavigation';
import { useAppStore, useEvaluation, useRuntime } from '../../store/hooks';
import { deleteParticipant } from '../../store/participantActions';
import { getText } from '../../translations/getText';
import { EditorHeader } from './EditorHeader';
import { NoteField } from './NoteField';
import { findUnsavedInput, isNameValid } from './participantDraft';
import { RatingRow } from './RatingRow';
import { useDeleteWithUndo } from './useDeleteWithUndo';
import { useEditorChartLayout } from './useEditorChartLayout';
import { useParticipantDraft } from './useParticipantDraft';

export function ParticipantEditor({
  evaluationId,
  participantId,
  isIncompleteOnly,
}: RootStackParamList['ParticipantEditor']): ReactElement {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const { evaluation, rubric } = useEvaluation(evaluationId);
  const { participants } = evaluation;
  const { categories } = rubric;
  const savedRatings = participants.find(({ id }) => id === participantId)?.ratings ?? {};
  // The shallow comparison keeps this array's identity when the draft is saved, so it is not ranked again.
  const otherParticipants = useAppStore(
    (state) => state.evaluations[evaluationId]?.participants.filter(({ id }) => id !== participantId) ?? [],
  );
  const draft = useParticipantDraft(evaluationId, participantId, categories);
  const unsavedInput = useStore(draft.store, (participant) => findUnsavedInput(participant, draft.isNew));
  const leaveGuard = useLeaveGuard(unsavedInput !== null);
  const chartLayout = useEditorChartLayout(categories);
  const deleteWithUndo = useDeleteWithUndo(evaluationId, participantId);
  const { openParticipant, openNewParticipant } = useParticipantNavigation(evaluationId, isIncompleteOnly);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const nameInputRef = useRef<TextInput>(null);
  const noteInputRef = useRef<TextInput>(null);

  function focusInvalidField(): void {
    setIsSubmitted(true);
    (unsavedInput === 'note' ? noteInputRef : nameInputRef).current?.focus();
  }

  function handleNext(): void {
    const nextParticipant = participants
      .slice(participants.findIndex(({ id }) => id === participantId) + 1)
      .find(({ ratings }) => !(isIncompleteOnly && isFullyRated(categories, ratings)));
    if (unsavedInput || !isNameValid(draft.store.getState())) focusInvalidField();
    else if (nextParticipant) openParticipant(nextParticipant.id);
    else openNewParticipant();
  }

  function handleDelete(): void {
    deleteWithUndo();
    leaveGuard.allowLeave();
    navigation.goBack();
  }

  function handleDiscard(): void {
    if (unsavedInput === 'participant') deleteParticipant(runtime, evaluationId, participantId);
    leaveGuard.confirmLeave();
  }

  function handleKeepEditing(): void {
    leaveGuard.cancelLeave();
    focusInvalidField();
  }

  return (
    <Screen
      header={
        <EditorHeader
          draft={draft}
          categories={categories}
          otherParticipants={otherParticipants}
          savedRatings={savedRatings}
          chartLayout={chartLayout}
          isSubmitted={isSubmitted}
          nameInputRef={nameInputRef}
        />
      }
    >
      <FormScrollView>
        <Section title={getText('editor.ratings')} caption={getText('editor.scaleHint')}>
          <CardGroup>
            {categories.map((category, categoryIndex) => (
              <RatingRow
                key={category.id}
                draft={draft}
                category={category}
                categoryIndex={categoryIndex}
                savedRating={getRating(savedRatings, category.id)}
                isNumbered={chartLayout?.isNumbered ?? false}
              />
            ))}
          </CardGroup>
        </Section>
        <NoteField draft={draft} ref={noteInputRef} />
        <Button
          variant="dangerSecondary"
          icon="trash-can-outline"
          label={getText('editor.delete')}
          onPress={handleDelete}
        />
      </FormScrollView>
      <FormFooter>
        <Button variant="secondary" label={getText('common.done')} onPress={() => navigation.goBack()} />
        <Button label={getText('editor.next')} onPress={handleNext} />
      </FormFooter>
      {leaveGuard.isConfirming && unsavedInput && (
        <ConfirmDialog
          icon="pencil-off-outline"
          title={getText(`editor.unsaved.${unsavedInput}.title`)}
          message={getText(`editor.unsaved.${unsavedInput}.message`)}
          confirmLabel={getText('discard.confirm')}
          cancelLabel={getText('discard.cancel')}
          onConfirm={handleDiscard}
          onCancel={handleKeepEditing}
        />
      )}
    </Screen>
  );
}
