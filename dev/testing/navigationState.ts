import type { RootStackParamList } from '@rankshape/app/src/navigation/routes';
import type { InitialState } from '@react-navigation/native';

export type AppRoute = {
  [Name in keyof RootStackParamList]: { name: Name; params?: RootStackParamList[Name] };
}[keyof RootStackParamList];

/** Returns a stack of `routes`, on top of the tabs unless the first route is the tabs. */
export function buildNavigationState(routes: AppRoute[] = []): InitialState {
  return { routes: routes[0]?.name === 'Tabs' ? routes : [{ name: 'Tabs' }, ...routes] };
}
