import { useState } from 'react';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import type { DataByRecordType, RecordType } from '../redux/records/recordTypes';
import { selectRecord } from '../redux/records/selectors';
import { saveRecord } from '../redux/records/writeRecords';

export interface DraftRecord<TType extends RecordType> {
  type: TType;
  id: string;
  /** The unsaved draft if there is one, otherwise the saved record. */
  data: DataByRecordType[TType] | undefined;
  isDraft: boolean;
  /** Writes to the saved record if that is what `data` holds, and to the draft otherwise. */
  setData: (data: DataByRecordType[TType]) => void;
  saveDraft: () => void;
}

/** A record that starts as a draft in memory. After `saveDraft`, every change is saved at once. */
export function useDraftRecord<TType extends RecordType>(
  type: TType,
  id: string,
  initialDraft?: DataByRecordType[TType],
): DraftRecord<TType> {
  const dispatch = useAppDispatch();
  const savedData = useAppSelector(state => selectRecord(state, type, id)?.data);
  const [draft, setDraft] = useState(initialDraft);
  return {
    type,
    id,
    data: draft ?? savedData,
    isDraft: draft !== undefined,
    setData: data => {
      if (savedData && !draft) dispatch(saveRecord(type, id, data));
      else setDraft(data);
    },
    saveDraft: () => {
      if (draft) dispatch(saveRecord(type, id, draft));
      setDraft(undefined);
    },
  };
}
