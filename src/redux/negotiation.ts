import type { AppRecord } from './records/recordTypes';
import { selectRecords } from './records/selectors';
import type { RootState } from './store';

export function selectScripts(state: RootState): AppRecord<'script'>[] {
  return selectRecords(state, 'script');
}

export function selectPlans(state: RootState): AppRecord<'guidance'>[] {
  return selectRecords(state, 'guidance');
}
