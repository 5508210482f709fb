import { ApiError, isAccountChangeError } from '../api/ApiError';
import { getAccount, requestAccountDeletion, revokeSession, verifyCode } from '../api/authApi';
import { accountCleared } from './actions';
import { submitPendingReceipts } from './entitlement';
import { selectUnsyncedCount } from './records/selectors';
import { signedIn, userReceived } from './slice/accountSlice';
import { appearanceChanged } from './slice/preferencesSlice';
import type { AppThunk } from './store';
import { computeClockOffset, resetSync } from './sync/syncRecords';

/** Removes the account, its records, its exported files and its tokens from this device. */
export function eraseLocalAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, services, storageWriter }) => {
    dispatch(accountCleared());
    await Promise.all([
      api.endSession(),
      storageWriter.eraseAccount(),
      // The system can remove a file at the same moment. The next sign-in erases any that remain.
      services.eraseTemporaryFiles().catch(() => undefined),
    ]);
  };
}

/**
 * The owner of the local records keeps them and syncs all of them again, because a restored database may
 * lack them. If the restore lost the account itself, its owner returns with the same email and a new id.
 * Any other account starts from an erased device.
 */
export function signIn(email: string, code: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, services }) => {
    const previousUser = getState().account?.user;
    const { user, tokens, serverTime, isPreviousUserLost } = await verifyCode(api, {
      email,
      code,
      previousUser,
    });
    const clockOffsetMs = computeClockOffset(serverTime, services);
    const isOwner =
      previousUser?.id === user.id || (isPreviousUserLost && previousUser?.email === user.email);
    await dispatch(isOwner ? resetSync() : eraseLocalAccount());
    await api.startSession(tokens);
    dispatch(signedIn({ user, clockOffsetMs }));
  };
}

/**
 * A user stored by 1.0.0 lacks `createdAt`, and one recovered from the keychain also lacks the email.
 * A failure does not fail the sync, and the next one tries again.
 */
export function fetchMissingUserFields(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    if (getState().account?.user.createdAt) return;
    try {
      dispatch(userReceived(await getAccount(api)));
    } catch (error) {
      if (isAccountChangeError(error)) throw error;
    }
  };
}

/** The caller syncs first, and confirms the loss of any changes that remain unsynced. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const confirmedCount = selectUnsyncedCount(getState());
    // A receipt that stays unsent is erased with the account; Restore gets it from the store again.
    await dispatch(submitPendingReceipts()).catch(() => undefined);
    // Sign-out must work offline; the erased tokens then expire on the server.
    await revokeSession(api).catch(() => undefined);
    if (selectUnsyncedCount(getState()) > confirmedCount)
      throw new ApiError('session_expired', 'The restored database may lack the synced records');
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
