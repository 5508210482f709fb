import type { ReactNode } from 'react';
import { useAppSelector } from '../redux/hooks';
import { PROFILE_ID, selectProfile } from '../redux/profile';
import { selectStoredRecord } from '../redux/records/selectors';
import type { RootState } from '../redux/store';
import { FirstSyncScreen } from '../screens/auth/FirstSyncScreen';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { ProfileSetupScreen } from '../screens/profile/ProfileSetupScreen';
import { UpdateRequiredScreen } from '../screens/startup/UpdateRequiredScreen';
import { RootStack } from './RootStack';
import { estimateRoutes } from './routes/estimateRoutes';
import { negotiationRoutes } from './routes/negotiationRoutes';
import { offerRoutes } from './routes/offerRoutes';
import { resumeRoutes } from './routes/resumeRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { TabNavigator } from './TabNavigator';

function selectStage(
  state: RootState,
): 'signedOut' | 'firstSync' | 'profileSetup' | 'updateRequired' | 'ready' {
  if (!state.account) return 'signedOut';
  // Profile setup before the first pull would overwrite a profile that the server holds.
  if (state.account.cursor === null) return 'firstSync';
  if (selectProfile(state)) return 'ready';
  return selectStoredRecord(state, 'profile', PROFILE_ID)?.data ? 'updateRequired' : 'profileSetup';
}

export function RootNavigator(): ReactNode {
  const stage = useAppSelector(selectStage);
  const isSignInAvailable = useAppSelector(
    state => !state.account || state.status.isSessionExpired,
  );
  return (
    <RootStack.Navigator screenOptions={{ headerShown: false }}>
      {stage === 'signedOut' && <RootStack.Screen name="Welcome" component={WelcomeScreen} />}
      {stage === 'firstSync' && <RootStack.Screen name="FirstSync" component={FirstSyncScreen} />}
      {stage === 'profileSetup' && (
        <RootStack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      )}
      {stage === 'updateRequired' && (
        <RootStack.Screen name="UpdateRequired" component={UpdateRequiredScreen} />
      )}
      {stage === 'ready' && (
        <>
          <RootStack.Screen name="Tabs" component={TabNavigator} />
          {estimateRoutes}
          {negotiationRoutes}
          {offerRoutes}
          {resumeRoutes}
          {settingsRoutes}
        </>
      )}
      {isSignInAvailable && (
        <RootStack.Group navigationKey={stage}>
          <RootStack.Screen name="SignIn" component={SignInScreen} />
          <RootStack.Screen name="SignInCode" component={SignInCodeScreen} />
        </RootStack.Group>
      )}
    </RootStack.Navigator>
  );
}
