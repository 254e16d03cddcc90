import type { ScenarioMap } from './scenario';

export const rubricScenarios: ScenarioMap = {};
