import type { Rubric } from '@rankshape/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CardGroup } from '../../components/Card';
import { Section } from '../../components/Section';
import type { RubricReference } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppStore } from '../../store/hooks';
import { compareByRecency } from '../../store/timestamps';
import { getText } from '../../translations/getText';
import { RubricOption } from './RubricOption';

/** Keeps the starters within reach, since every use of a starter adds a rubric. */
const COLLAPSED_RUBRIC_COUNT = 3;

interface OwnRubricOptionsProps {
  selectedRubricId: string | undefined;
  onSelect: (reference: RubricReference) => void;
}

export function OwnRubricOptions({ selectedRubricId, onSelect }: OwnRubricOptionsProps): ReactElement {
  const navigation = useAppNavigation();
  const rubrics = useAppStore((state) => Object.values(state.rubrics).sort(compareByRecency));
  const evaluations = useAppStore((state) => Object.values(state.evaluations));
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRubrics = rubrics.filter(
    (rubric, index) => isExpanded || index < COLLAPSED_RUBRIC_COUNT || rubric.id === selectedRubricId,
  );

  /** Copies of one starter share a name, so the evaluation distinguishes them. */
  function describeStarterCopy(rubric: Rubric): string | undefined {
    if (rubric.starterKey === null) return undefined;
    const evaluation = evaluations.find(({ rubricId }) => rubricId === rubric.id);
    return evaluation && getText('evaluationForm.usedBy', { title: evaluation.title });
  }

  return (
    <Section
      title={getText('evaluationForm.myRubrics')}
      action={
        <Button
          variant="text"
          label={getText('evaluationForm.newRubric')}
          onPress={() => navigation.navigate('RubricEditor', { mode: 'create', isForNewEvaluation: true })}
          style={styles.headerButton}
        />
      }
    >
      {rubrics.length === 0 ? (
        <AppText variant="caption" color="textSecondary">
          {getText('evaluationForm.noRubrics')}
        </AppText>
      ) : (
        <CardGroup>
          {visibleRubrics.map((rubric) => (
            <RubricOption
              key={rubric.id}
              rubric={rubric}
              description={describeStarterCopy(rubric)}
              isSelected={rubric.id === selectedRubricId}
              onSelect={() => onSelect({ rubricId: rubric.id })}
            />
          ))}
          {visibleRubrics.length < rubrics.length && (
            <Button
              variant="text"
              label={getText('evaluationForm.showAllRubrics', { rubricCount: rubrics.length })}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </CardGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ headerButton: { marginVertical: -8, marginRight: -8 } });
