import type { ScenarioMap } from './scenario';

export const settingsScenarios: ScenarioMap = {};
