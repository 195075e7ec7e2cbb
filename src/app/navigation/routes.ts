import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  Alarms: undefined;
  Progress: undefined;
};

/** The editor, setup and practice screens work on `draftAtom`, so they take no parameters. */
export type StackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AlarmEditor: undefined;
  PhotoSetup: undefined;
  CodeSetup: undefined;
  TaskPractice: undefined;
  Paywall: undefined;
  Readiness: undefined;
  Settings: undefined;
  Appearance: undefined;
  Tutorial: undefined;
  SafetyNotice: undefined;
  About: undefined;
  Privacy: undefined;
  Licenses: undefined;
  SignIn: undefined;
  Account: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
