import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../../context/ServicesContext';
import { selectCanAddResume } from '../../../redux/resumes';

/** Returns a function that opens the template picker, or the Paywall at the plan's limit. */
export function useStartResume(): () => void {
  const navigation = useNavigation();
  const { store, getCurrentTime } = useServices();
  return () => {
    if (selectCanAddResume(store.getState(), getCurrentTime()))
      navigation.navigate('TemplatePicker');
    else navigation.navigate('Paywall', { reason: 'resumes' });
  };
}
