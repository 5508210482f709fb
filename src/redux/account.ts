import { requestAccountDeletion, revokeSession, verifyCode } from '../api/authApi';
import { accountCleared } from './actions';
import { submitPendingReceipts } from './entitlement';
import { signedIn } from './slice/accountSlice';
import { appearanceChanged } from './slice/preferencesSlice';
import type { AppThunk } from './store';
import { computeClockOffset, resetSync } from './sync/syncRecords';

/** Removes the account, its records and its tokens from this device. */
export function eraseLocalAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, accountStorage }) => {
    dispatch(accountCleared());
    await Promise.all([api.endSession(), accountStorage.erase()]);
  };
}

/**
 * Any other account starts from an erased device. The same account keeps its local records and syncs all
 * of them again, because its session also expires when the database is restored from a backup.
 */
export function signIn(email: string, code: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, services }) => {
    const { user, tokens, serverTime } = await verifyCode(api, { email, code });
    const clockOffsetMs = computeClockOffset(serverTime, services);
    const isSameAccount = getState().account?.user.id === user.id;
    await dispatch(isSameAccount ? resetSync() : eraseLocalAccount());
    await api.startSession(tokens);
    dispatch(signedIn({ user, clockOffsetMs }));
  };
}

/** The caller syncs first, and confirms the loss of any changes that remain unsynced. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    // A receipt that stays unsent is erased with the account; Restore gets it from the store again.
    await dispatch(submitPendingReceipts()).catch(() => undefined);
    // Sign-out must work offline; the erased tokens then expire on the server.
    await revokeSession(api).catch(() => undefined);
    await dispatch(eraseLocalAccount());
  };
}

/** Erases the account on the server, then on this device. After a rejection the device is unchanged. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    try {
      await requestAccountDeletion(api);
    } catch (error) {
      // An `account_deleted` response to this or a concurrent request has cleared the account.
      if (getState().account) throw error;
    }
    dispatch(appearanceChanged('system'));
    await dispatch(eraseLocalAccount());
  };
}
