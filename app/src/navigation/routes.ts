import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CardKind } from '../export/cards';
import type { ResultSource } from '../export/exportResults';

export type DetailSegment = 'participants' | 'leaderboard' | 'tiers' | 'group';

/** Identifies one of the user's rubrics or a starter. At most one field is set. */
export type RubricReference = { rubricId?: string; starterKey?: string };

export type TabParamList = {
  Evaluations: undefined;
  Rubrics: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** The parameters hold the selected rubric. */
  NewEvaluation: RubricReference;
  EditEvaluation: { evaluationId: string };
  EvaluationDetail: { evaluationId: string; segment?: DetailSegment };
  /** A `participantId` that the evaluation does not have starts a new participant. */
  ParticipantEditor: {
    evaluationId: string;
    participantId: string;
    /** Makes "Next participant" skip those that are fully rated. */
    isIncompleteOnly?: boolean;
  };
  AddList: { evaluationId: string };
  Compare: { evaluationId: string };
  AdjustWeights: { evaluationId: string };
  StarterPreview: { starterKey: string };
  RubricEditor:
    | { mode: 'edit'; rubricId: string; evaluationId?: string }
    | { mode: 'create'; template?: RubricReference; isForNewEvaluation?: boolean };
  Voters: { evaluationId: string };
  Export: { evaluationId: string; source?: ResultSource; card?: CardKind };
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
