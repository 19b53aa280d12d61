import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { BadgeCelebration } from '../components/goals/BadgeCelebration';
import { WorkoutFormScreen } from '../screens/activity/WorkoutFormScreen';
import { ChallengeDetailScreen } from '../screens/challenges/ChallengeDetailScreen';
import { ChallengesScreen } from '../screens/challenges/ChallengesScreen';
import { CreateChallengeScreen } from '../screens/challenges/CreateChallengeScreen';
import { JoinChallengeScreen } from '../screens/challenges/JoinChallengeScreen';
import { CoachScreen } from '../screens/coach/CoachScreen';
import { DeleteDataScreen } from '../screens/data/DeleteDataScreen';
import { ExportScreen } from '../screens/data/ExportScreen';
import { ImportScreen } from '../screens/data/ImportScreen';
import { AddMealScreen } from '../screens/food/AddMealScreen';
import { AnalyseMealScreen } from '../screens/food/AnalyseMealScreen';
import { ReviewMealScreen } from '../screens/food/ReviewMealScreen';
import { GoalsScreen } from '../screens/goals/GoalsScreen';
import { AboutYouScreen } from '../screens/onboarding/AboutYouScreen';
import { PermissionsScreen } from '../screens/onboarding/PermissionsScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { PaywallScreen } from '../screens/premium/PaywallScreen';
import { PremiumScreen } from '../screens/premium/PremiumScreen';
import { AccountScreen } from '../screens/settings/AccountScreen';
import { CalculationsScreen } from '../screens/settings/CalculationsScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { ProfileScreen } from '../screens/settings/ProfileScreen';
import { RemindersScreen } from '../screens/settings/RemindersScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SupportScreen } from '../screens/settings/SupportScreen';
import { UnitsScreen } from '../screens/settings/UnitsScreen';
import { WidgetScreen } from '../screens/settings/WidgetScreen';
import { WeightScreen } from '../screens/weight/WeightScreen';
import { useAppSelector } from '../store/hooks';
import { colors } from '../theme';
import { MainTabs } from './MainTabs';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

const navigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background },
};

/** A new badge is celebrated on the screens where it can be earned, and never over a form. */
function renderWithCelebration({ children }: { children: ReactElement }) {
  return (
    <>
      {children}
      <BadgeCelebration />
    </>
  );
}

export function RootStack() {
  const isOnboarded = useAppSelector(state => state.profile.isOnboarded);

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isOnboarded ? (
          <>
            <Stack.Group screenLayout={renderWithCelebration}>
              <Stack.Screen name="Tabs" component={MainTabs} />
              <Stack.Screen name="Goals" component={GoalsScreen} />
              {/* iOS 26 swipes back from anywhere, which would take the drag from the chart. */}
              <Stack.Screen
                name="Weight"
                component={WeightScreen}
                options={{ fullScreenGestureEnabled: false }}
              />
              <Stack.Screen name="Challenges" component={ChallengesScreen} />
              <Stack.Screen name="ChallengeDetail" component={ChallengeDetailScreen} />
            </Stack.Group>
            <Stack.Screen name="AnalyseMeal" component={AnalyseMealScreen} />
            <Stack.Screen name="ReviewMeal" component={ReviewMealScreen} />
            <Stack.Screen name="Coach" component={CoachScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Profile" component={ProfileScreen} />
            <Stack.Screen name="Units" component={UnitsScreen} />
            <Stack.Screen name="Reminders" component={RemindersScreen} />
            <Stack.Screen name="Widget" component={WidgetScreen} />
            <Stack.Screen name="Premium" component={PremiumScreen} />
            <Stack.Screen name="Account" component={AccountScreen} />
            <Stack.Screen name="Support" component={SupportScreen} />
            <Stack.Screen name="Calculations" component={CalculationsScreen} />
            <Stack.Screen name="Export" component={ExportScreen} />
            <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
            {/* These are not native modals, which would cover toasts and block sheets on iOS. */}
            <Stack.Group screenOptions={{ animation: 'slide_from_bottom', animationDuration: 280 }}>
              <Stack.Screen name="AddMeal" component={AddMealScreen} />
              <Stack.Screen name="WorkoutForm" component={WorkoutFormScreen} />
              <Stack.Screen name="CreateChallenge" component={CreateChallengeScreen} />
              <Stack.Screen name="JoinChallenge" component={JoinChallengeScreen} />
              <Stack.Screen name="Paywall" component={PaywallScreen} />
            </Stack.Group>
          </>
        ) : (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="Permissions" component={PermissionsScreen} />
            <Stack.Screen name="AboutYou" component={AboutYouScreen} />
          </>
        )}
        {/* Onboarding opens these too. The key closes them when onboarding ends or restarts. */}
        <Stack.Group navigationKey={isOnboarded ? 'main' : 'onboarding'}>
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
