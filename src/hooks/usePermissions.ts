import { shallowEqual } from 'react-redux';
import { useServices } from '../context/ServicesContext';
import type { Permissions } from '../domain/entitlement/permissions';
import { selectPermissions } from '../redux/entitlement';
import { useAppSelector } from '../redux/hooks';

export function usePermissions(): Permissions {
  const { getCurrentTime } = useServices();
  return useAppSelector(state => selectPermissions(state, getCurrentTime()), shallowEqual);
}
