import { AboutDataScreen } from '../../screens/dataset/AboutDataScreen';
import { EstimateFormScreen } from '../../screens/estimate/EstimateFormScreen';
import { EstimateResultScreen } from '../../screens/estimate/EstimateResultScreen';
import { RootStack, slideUpOptions } from '../RootStack';

export const estimateRoutes = (
  <>
    <RootStack.Screen name="EstimateForm" component={EstimateFormScreen} options={slideUpOptions} />
    <RootStack.Screen name="EstimateResult" component={EstimateResultScreen} />
    <RootStack.Screen name="AboutData" component={AboutDataScreen} />
  </>
);
