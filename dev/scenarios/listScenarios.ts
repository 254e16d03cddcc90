import type { ScenarioMap } from './scenario';

export const listScenarios: ScenarioMap = {};
