import dayjs from 'dayjs';
import type { SharedFile } from '../services/fileSharer';
import { selectAllStoredRecords } from './records/selectors';
import type { RootState } from './store';

const EXPORT_FORMAT_VERSION = 1;

/** Every record on the device, including unsynced ones and types that this version does not know. */
export function buildDataExport(state: RootState, now: Date): SharedFile {
  const records = selectAllStoredRecords(state)
    .filter(record => record.data !== null)
    .map(({ type, id, updatedAt, data }) => ({ type, id, updatedAt, data }));
  const dataExport = {
    version: EXPORT_FORMAT_VERSION,
    exportedAt: now.toISOString(),
    user: state.account?.user,
    entitlement: state.entitlement.lastKnown,
    preferences: state.preferences,
    records,
  };
  return {
    name: `worthdial-export-${dayjs(now).format('YYYY-MM-DD')}.json`,
    mimeType: 'application/json',
    content: JSON.stringify(dataExport, null, 2),
    encoding: 'utf8',
  };
}
