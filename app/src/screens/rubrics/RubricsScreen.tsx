import type { Rubric } from '@rankshape/core';
import { useState, type ReactElement } from 'react';
import { GradientHeader } from '../../components/GradientHeader';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getText } from '../../translations/getText';
import { DeleteRubricDialog } from './DeleteRubricDialog';
import { RubricList } from './RubricList';
import { RubricOptionsSheet } from './RubricOptionsSheet';

export function RubricsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [selectedRubric, setSelectedRubric] = useState<Rubric | null>(null);
  const [rubricToDelete, setRubricToDelete] = useState<Rubric | null>(null);

  function openNewRubric(): void {
    navigation.navigate('RubricEditor', { mode: 'create' });
  }

  const newButton = (
    <IconButton
      variant="header"
      icon="plus"
      label={getText('evaluationForm.newRubric')}
      onPress={openNewRubric}
    />
  );
  return (
    <Screen header={<GradientHeader title={getText('tabs.Rubrics')} actions={newButton} />}>
      <RubricList onCreate={openNewRubric} onOpenOptions={setSelectedRubric} />
      {selectedRubric && (
        <RubricOptionsSheet
          rubric={selectedRubric}
          onRequestDelete={setRubricToDelete}
          onClose={() => setSelectedRubric(null)}
        />
      )}
      {rubricToDelete && (
        <DeleteRubricDialog rubric={rubricToDelete} onClose={() => setRubricToDelete(null)} />
      )}
    </Screen>
  );
}
