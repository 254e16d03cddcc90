import type { ScenarioMap } from './scenario';

export const exportScenarios: ScenarioMap = {};
