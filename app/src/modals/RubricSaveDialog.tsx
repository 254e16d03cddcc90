import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { getRubricIcon } from '../components/getRubricIcon';
import { Pill } from '../components/Pill';
import { getText } from '../translations/getText';
import { ConfirmDialog } from './ConfirmDialog';
import { Dialog } from './Dialog';
import type { RubricSave } from './useRubricSave';

/** Renders nothing until `rubricSave` has a question for the user. */
export function RubricSaveDialog({ rubricSave }: { rubricSave: RubricSave }): ReactElement | null {
  const { rubric, evaluations, isFromEvaluation, step, chooseMode, commitSave, cancelSave } = rubricSave;
  if (!step) return null;

  if (step.name === 'confirmDeletion') {
    return (
      <ConfirmDialog
        isFollowUp
        icon="trash-can-outline"
        title={getText('rubricSave.deleteRatingsTitle', { count: step.ratingCount })}
        message={getText('rubricSave.deleteRatingsMessage', { count: step.removedCategories.length })}
        confirmLabel={getText('rubricSave.deleteRatingsConfirm')}
        cancelLabel={getText('discard.cancel')}
        onConfirm={() => commitSave(step.mode)}
        onCancel={cancelSave}
      >
        <View style={styles.categories}>
          {step.removedCategories.map(({ id, name }) => (
            <Pill key={id} variant="neutral" icon="minus-circle-outline" label={name} />
          ))}
        </View>
        {step.isVotedOn && (
          <AppText color="textSecondary">{getText('rubricSave.groupRatingsMessage')}</AppText>
        )}
      </ConfirmDialog>
    );
  }

  const count = evaluations.length;
  const usage = getText('rubricSave.usage', { count, name: rubric.name, title: evaluations[0]?.title ?? '' });
  return (
    <Dialog
      icon={getRubricIcon(rubric)}
      title={getText('rubricSave.title')}
      message={getText(
        isFromEvaluation ? 'rubricSave.messageFromEvaluation' : 'rubricSave.messageFromRubrics',
        { usage },
      )}
      onDismiss={cancelSave}
      buttons={[
        { label: getText('rubricSave.apply', { count }), onPress: () => chooseMode('apply') },
        {
          label: getText('rubricSave.saveAsNew'),
          variant: 'secondary',
          onPress: () => chooseMode('saveAsNew'),
        },
        { label: getText('common.cancel'), variant: 'text', onPress: cancelSave },
      ]}
    />
  );
}

const styles = StyleSheet.create({ categories: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 } });
