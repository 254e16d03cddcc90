import { STARTERS, type Starter } from '@rankshape/core';
import { useState, type ReactElement } from 'react';
import { CardGroup } from '../../components/Card';
import { Section } from '../../components/Section';
import type { RubricReference } from '../../navigation/routes';
import { useAppStore } from '../../store/hooks';
import { isStarterNew } from '../../store/seenStarters';
import { getText } from '../../translations/getText';
import { RubricOption } from './RubricOption';

function moveStarterToFront(starterKey: string | undefined): Starter[] {
  return [
    ...STARTERS.filter((starter) => starter.starterKey === starterKey),
    ...STARTERS.filter((starter) => starter.starterKey !== starterKey),
  ];
}

interface StarterOptionsProps {
  selectedStarterKey: string | undefined;
  onSelect: (reference: RubricReference) => void;
}

export function StarterOptions({ selectedStarterKey, onSelect }: StarterOptionsProps): ReactElement {
  // A preselected starter is listed first. A later selection does not move the rows.
  const [starters] = useState(() => moveStarterToFront(selectedStarterKey));
  const newStarters = useAppStore((state) =>
    starters.filter((starter) => isStarterNew(state, starter.starterKey)),
  );
  return (
    <Section title={getText('evaluationForm.starters')}>
      <CardGroup>
        {starters.map((starter) => (
          <RubricOption
            key={starter.starterKey}
            rubric={starter}
            badge={newStarters.includes(starter) ? getText('evaluationForm.newStarter') : undefined}
            isSelected={starter.starterKey === selectedStarterKey}
            onSelect={() => onSelect({ starterKey: starter.starterKey })}
          />
        ))}
      </CardGroup>
    </Section>
  );
}
