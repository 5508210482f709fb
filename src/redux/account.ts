import { revokeSession, verifyCode } from '../api/authApi';
import { accountCleared } from './actions';
import { signedIn } from './slice/accountSlice';
import type { AppThunk } from './store';
import { computeClockOffset } from './sync/syncRecords';

/** Removes the account, its records and its tokens from this device. */
export function eraseLocalAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, accountStorage }) => {
    dispatch(accountCleared());
    await Promise.all([api.endSession(), accountStorage.erase()]);
  };
}

/** The same account keeps its local records and queue; any other account starts from an erased device. */
export function signIn(email: string, code: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, services }) => {
    const { user, tokens, serverTime } = await verifyCode(api, { email, code });
    const clockOffsetMs = computeClockOffset(serverTime, services);
    if (getState().account?.user.id !== user.id) await dispatch(eraseLocalAccount());
    await api.startSession(tokens);
    dispatch(signedIn({ user, clockOffsetMs }));
  };
}

/** The caller syncs first, and confirms the loss of any changes that remain unsynced. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    // Sign-out must work offline; the erased tokens then expire on the server.
    await revokeSession(api).catch(() => undefined);
    await dispatch(eraseLocalAccount());
  };
}
