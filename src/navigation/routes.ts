import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LocalDate } from '../domain/dates';
import type { ReviewMealParams } from './reviewMealParams';

export type MainTabRoutes = {
  Today: undefined;
  Food: undefined;
  Activity: undefined;
  History: undefined;
};

export type PaywallReason = 'ads' | 'coach' | 'exercisePhoto' | 'insights' | 'scans' | 'settings';

export type RootStackParamList = {
  Welcome: undefined;
  Permissions: undefined;
  AboutYou: undefined;

  Tabs: NavigatorScreenParams<MainTabRoutes> | undefined;
  Goals: undefined;
  Weight: { isLogSheetOpen: boolean } | undefined;
  WorkoutForm: { workoutId: string } | undefined;

  AddMeal: { date: LocalDate } | undefined;
  /** With `isNewPhoto`, leaving during the analysis cancels it and deletes the meal. */
  AnalyseMeal: { mealId: string; isNewPhoto?: boolean };
  ReviewMeal: ReviewMealParams;

  Challenges: undefined;
  CreateChallenge: undefined;
  JoinChallenge: { inviteCode: string };
  ChallengeDetail: { challengeId: string };

  Coach: undefined;
  /** With `manualEntry`, the Paywall also offers to open Review with these parameters. */
  Paywall: { reason: PaywallReason; manualEntry?: ReviewMealParams };

  Settings: undefined;
  Profile: undefined;
  Units: undefined;
  Reminders: undefined;
  Widget: undefined;
  Premium: undefined;
  Account: undefined;
  Support: { draftMessage: string } | undefined;
  Privacy: undefined;
  Calculations: undefined;
  Export: undefined;
  Import: undefined;
  DeleteData: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
