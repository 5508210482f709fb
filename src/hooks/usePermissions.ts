import { shallowEqual } from 'react-redux';
import type { Permissions } from '../domain/entitlement/permissions';
import { selectPermissions } from '../redux/entitlement';
import { useAppSelector } from '../redux/hooks';
import { useCurrentTime } from './useCurrentTime';

export function usePermissions(): Permissions {
  const now = useCurrentTime();
  return useAppSelector(state => selectPermissions(state, now), shallowEqual);
}
