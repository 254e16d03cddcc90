import { NavigationContainer, type InitialState } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useContext, useMemo, type ReactElement } from 'react';
import { createNavigationTheme } from '../libraryThemes';
import { ModalHost } from '../modals/ModalHost';
import { SnackbarHost } from '../modals/SnackbarHost';
import { AddListScreen } from '../screens/add-list/AddListScreen';
import { AdjustWeightsScreen } from '../screens/adjust-weights/AdjustWeightsScreen';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { EvaluationDetailScreen } from '../screens/evaluation-detail/EvaluationDetailScreen';
import { EditEvaluationScreen } from '../screens/evaluation-form/EditEvaluationScreen';
import { NewEvaluationScreen } from '../screens/evaluation-form/NewEvaluationScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { ParticipantEditorScreen } from '../screens/participant-editor/ParticipantEditorScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { RubricEditorScreen } from '../screens/rubric-editor/RubricEditorScreen';
import { StarterPreviewScreen } from '../screens/starter-preview/StarterPreviewScreen';
import { VotersScreen } from '../screens/voters/VotersScreen';
import { ColorSchemeContext } from '../theme';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

// The full-screen back swipe of iOS 26 would compete with the sliders.
const STACK_OPTIONS: NativeStackNavigationOptions = { headerShown: false, fullScreenGestureEnabled: false };
// Not a native modal presentation, which would cover dialogs and snackbars.
const FORM_OPTIONS: NativeStackNavigationOptions = { animation: 'slide_from_bottom', animationDuration: 300 };

export function RootNavigator({ initialState }: { initialState?: InitialState }): ReactElement {
  const scheme = useContext(ColorSchemeContext);
  const theme = useMemo(() => createNavigationTheme(scheme), [scheme]);
  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      <SnackbarHost>
        <ModalHost>
          <Stack.Navigator screenOptions={STACK_OPTIONS}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="EvaluationDetail" component={EvaluationDetailScreen} />
            <Stack.Screen name="ParticipantEditor" component={ParticipantEditorScreen} />
            <Stack.Screen name="Compare" component={CompareScreen} />
            <Stack.Screen name="StarterPreview" component={StarterPreviewScreen} />
            <Stack.Screen name="RubricEditor" component={RubricEditorScreen} />
            <Stack.Screen name="Voters" component={VotersScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Group screenOptions={FORM_OPTIONS}>
              <Stack.Screen name="NewEvaluation" component={NewEvaluationScreen} />
              <Stack.Screen name="EditEvaluation" component={EditEvaluationScreen} />
              <Stack.Screen name="AddList" component={AddListScreen} />
              <Stack.Screen name="AdjustWeights" component={AdjustWeightsScreen} />
              <Stack.Screen name="Export" component={ExportScreen} />
            </Stack.Group>
          </Stack.Navigator>
        </ModalHost>
      </SnackbarHost>
    </NavigationContainer>
  );
}
