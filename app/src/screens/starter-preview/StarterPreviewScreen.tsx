import { findStarter } from '@rankshape/core';
import { useEffect, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { GradientHeader } from '../../components/GradientHeader';
import { Screen } from '../../components/Screen';
import { ScreenFooter } from '../../components/ScreenFooter';
import type { ScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../store/hooks';
import { markStarterSeen } from '../../store/seenStarters';
import { getText } from '../../translations/getText';
import { StarterOverview } from './StarterOverview';

export function StarterPreviewScreen({ navigation, route }: ScreenProps<'StarterPreview'>): ReactElement {
  const { starterKey } = route.params;
  const runtime = useRuntime();
  useEffect(() => markStarterSeen(runtime, starterKey), [runtime, starterKey]);

  const starter = findStarter(starterKey);
  if (!starter) throw new RangeError(`starterKey must identify a starter, received ${starterKey}`);
  return (
    <Screen header={<GradientHeader leaveButton="back" title={starter.name} />}>
      <StarterOverview starter={starter} />
      <ScreenFooter>
        <Button
          variant="secondary"
          label={getText('starterPreview.duplicate')}
          onPress={() => navigation.navigate('RubricEditor', { mode: 'create', template: { starterKey } })}
        />
        <Button
          label={getText('starterPreview.use')}
          onPress={() => navigation.navigate('NewEvaluation', { starterKey })}
        />
      </ScreenFooter>
    </Screen>
  );
}
