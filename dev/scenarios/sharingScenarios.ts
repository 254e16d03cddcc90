import type { ScenarioMap } from './scenario';

export const sharingScenarios: ScenarioMap = {};
