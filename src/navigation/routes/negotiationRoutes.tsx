import { GuidanceScreen } from '../../screens/guidance/GuidanceScreen';
import { ScriptFormScreen } from '../../screens/negotiation/ScriptFormScreen';
import { ScriptScreen } from '../../screens/negotiation/ScriptScreen';
import { RootStack } from '../RootStack';

export const negotiationRoutes = (
  <>
    <RootStack.Screen name="ScriptForm" component={ScriptFormScreen} />
    <RootStack.Screen name="Script" component={ScriptScreen} />
    <RootStack.Screen name="Guidance" component={GuidanceScreen} />
  </>
);
