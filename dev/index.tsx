import '@expo/metro-runtime';
import { App } from '@rankshape/app/src/App';
import { registerRootComponent } from 'expo';
import { createPreviewServices, createScenarioServices } from './preview/previewServices';
import { getScenario } from './scenarios/allScenarios';
import { buildNavigationState } from './testing/navigationState';

const scenarioName = new URLSearchParams(window.location.search).get('scenario');
const scenario = scenarioName === null ? null : getScenario(scenarioName);
const services = scenario ? createScenarioServices(scenario) : createPreviewServices();
const navigationState = buildNavigationState(scenario?.routes);

registerRootComponent(() => <App services={services} initialNavigationState={navigationState} />);
