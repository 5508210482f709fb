import { PaywallScreen } from '../../screens/paywall/PaywallScreen';
import { ProfileEditScreen } from '../../screens/profile/ProfileEditScreen';
import { RootStack, slideUpOptions } from '../RootStack';

export const settingsRoutes = (
  <>
    <RootStack.Screen name="ProfileEdit" component={ProfileEditScreen} />
    <RootStack.Screen name="Paywall" component={PaywallScreen} options={slideUpOptions} />
  </>
);
