import { evaluationScenarios } from './evaluationScenarios';
import { exportScenarios } from './exportScenarios';
import { rubricScenarios } from './rubricScenarios';
import type { Scenario, ScenarioMap } from './scenario';
import { settingsScenarios } from './settingsScenarios';
import { sharingScenarios } from './sharingScenarios';

const SCENARIOS: ScenarioMap = {
  ...evaluationScenarios,
  ...rubricScenarios,
  ...sharingScenarios,
  ...exportScenarios,
  ...settingsScenarios,
};

export function getScenario(name: string): Scenario {
  const createScenario = SCENARIOS[name];
  if (!createScenario)
    throw new RangeError(`scenario must be one of ${Object.keys(SCENARIOS).join(', ')}; received "${name}"`);
  return createScenario();
}
