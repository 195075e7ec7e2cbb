import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { settingsAtom } from '../../atoms/stateAtoms';
import { AccountScreen } from '../../features/account/screens/AccountScreen';
import { SignInScreen } from '../../features/account/screens/SignInScreen';
import { CodeSetupScreen } from '../../features/code/screens/CodeSetupScreen';
import { AlarmEditorScreen } from '../../features/editor/screens/AlarmEditorScreen';
import { OnboardingScreen } from '../../features/onboarding/screens/OnboardingScreen';
import { SafetyNoticeScreen } from '../../features/onboarding/screens/SafetyNoticeScreen';
import { PaywallScreen } from '../../features/paywall/screens/PaywallScreen';
import { PhotoSetupScreen } from '../../features/photo/screens/PhotoSetupScreen';
import { ReadinessScreen } from '../../features/readiness/screens/ReadinessScreen';
import { TaskPracticeScreen } from '../../features/ringing/screens/TaskPracticeScreen';
import { AboutScreen } from '../../features/settings/screens/AboutScreen';
import { AppearanceScreen } from '../../features/settings/screens/AppearanceScreen';
import { LicensesScreen } from '../../features/settings/screens/LicensesScreen';
import { PrivacyScreen } from '../../features/settings/screens/PrivacyScreen';
import { SettingsScreen } from '../../features/settings/screens/SettingsScreen';
import { MainTabs } from './MainTabs';
import type { StackParamList } from './routes';

const Stack = createNativeStackNavigator<StackParamList>();

export function MainStack(): ReactElement {
  const { tutorialDone } = useAtomValue(settingsAtom);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {tutorialDone ? (
        <>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="AlarmEditor" component={AlarmEditorScreen} />
          <Stack.Screen name="PhotoSetup" component={PhotoSetupScreen} />
          <Stack.Screen name="CodeSetup" component={CodeSetupScreen} />
          <Stack.Screen name="TaskPractice" component={TaskPracticeScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          <Stack.Screen name="Readiness" component={ReadinessScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Appearance" component={AppearanceScreen} />
          <Stack.Screen name="SafetyNotice" component={SafetyNoticeScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen name="Tutorial" component={OnboardingScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
