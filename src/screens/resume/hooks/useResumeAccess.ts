import { shallowEqual } from 'react-redux';
import { useServices } from '../../../context/ServicesContext';
import { useAppSelector } from '../../../redux/hooks';
import { selectCanChangeTemplate, selectIsResumeEditable } from '../../../redux/resumes';

export function useResumeAccess(resumeId: string): {
  isEditable: boolean;
  canChangeTemplate: boolean;
} {
  const { getCurrentTime } = useServices();
  return useAppSelector(
    state => ({
      isEditable: selectIsResumeEditable(state, resumeId, getCurrentTime()),
      canChangeTemplate: selectCanChangeTemplate(state, resumeId, getCurrentTime()),
    }),
    shallowEqual,
  );
}
