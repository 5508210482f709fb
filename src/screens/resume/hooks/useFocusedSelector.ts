import { useIsFocused } from '@react-navigation/native';
import { useAppSelector } from '../../../redux/hooks';
import type { RootState } from '../../../redux/store';

/** Keeps its last value while another screen covers this one, so typing there renders nothing here. */
export function useFocusedSelector<TValue>(select: (state: RootState) => TValue): TValue {
  const isFocused = useIsFocused();
  return useAppSelector(select, (previous, next) => !isFocused || previous === next);
}
