import type { ReactElement } from 'react';
import { GradientHeader } from '../../components/GradientHeader';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppStore } from '../../store/hooks';
import { getText } from '../../translations/getText';
import { EvaluationList } from './EvaluationList';
import { EvaluationsEmptyState } from './EvaluationsEmptyState';

export function EvaluationsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const hasEvaluations = useAppStore((state) => Object.keys(state.evaluations).length > 0);
  return (
    <Screen
      header={
        <GradientHeader
          title={getText('tabs.Evaluations')}
          actions={
            <IconButton
              variant="header"
              icon="plus"
              label={getText('evaluations.new')}
              onPress={() => navigation.navigate('NewEvaluation', {})}
            />
          }
        />
      }
    >
      {hasEvaluations ? <EvaluationList /> : <EvaluationsEmptyState />}
    </Screen>
  );
}
