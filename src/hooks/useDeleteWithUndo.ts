import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ToastHost';
import { useServices } from '../context/ServicesContext';
import type { RecordType } from '../redux/records/recordTypes';
import { selectRecord } from '../redux/records/selectors';
import { deleteRecord, saveRecord } from '../redux/records/writeRecords';

/** Returns a function that deletes a record and shows `message` with an Undo action. */
export function useDeleteWithUndo(type: RecordType, message: string): (id: string) => void {
  const { t } = useTranslation();
  const { store } = useServices();
  return useCallback(
    id => {
      const record = selectRecord(store.getState(), type, id);
      if (!record) return;
      const ownerId = store.getState().account?.user.id;
      const restoreRecord = (): void => {
        if (store.getState().account?.user.id === ownerId)
          store.dispatch(saveRecord(type, id, record.data));
      };
      store.dispatch(deleteRecord(type, id));
      showToast(message, { label: t('common.undo'), onPress: restoreRecord });
    },
    [message, store, t, type],
  );
}
