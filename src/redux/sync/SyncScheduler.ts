import { ApiError, isAccountChangeError } from '../../api/ApiError';
import type { CoreServices } from '../../services/types';
import { fetchMissingUserFields } from '../account';
import { refreshEntitlement } from '../entitlement';
import { selectUnsyncedRecords } from '../records/selectors';
import { statusChanged } from '../slice/statusSlice';
import type { AppStore } from '../store';
import { pullChanges, pushRecords } from './syncRecords';

const PUSH_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

/**
 * Decides when to sync, and runs one sync at a time. An edit schedules a push; launch, sign-in, foreground
 * and reconnection run a full sync. A failure retries with exponential backoff. An idle app sends nothing.
 */
export class SyncScheduler {
  private lastRun: Promise<void> = Promise.resolve();
  private timer: ReturnType<typeof setTimeout> | null = null;
  private isStarted = false;
  private isPullDue = false;
  private failureCount = 0;

  constructor(
    private readonly store: AppStore,
    private readonly services: CoreServices,
  ) {}

  /** Starts automatic syncing, and returns the function that stops it. */
  start(): () => void {
    const { store, services } = this;
    const handleNetworkChange = (): void => {
      store.dispatch(statusChanged({ isOnline: services.network.isOnline() }));
      void this.syncNow();
    };
    const unsubscribeFromNetwork = services.network.subscribe(handleNetworkChange);
    const unsubscribeFromStore = store.subscribe(() => this.schedulePush());
    this.isStarted = true;
    handleNetworkChange();
    return () => {
      this.isStarted = false;
      this.cancelTimer();
      unsubscribeFromNetwork();
      unsubscribeFromStore();
    };
  }

  /** Pushes, pulls and checks the entitlement. It never rejects: the outcome is in `state.status`. */
  syncNow(): Promise<void> {
    this.isPullDue = true;
    return this.enqueueRun();
  }

  private canSync(): boolean {
    const { account, status } = this.store.getState();
    return account !== null && !status.isSessionExpired && this.services.network.isOnline();
  }

  private schedulePush(): void {
    const state = this.store.getState();
    if (this.timer !== null || state.status.isSyncing || !this.canSync()) return;
    if (selectUnsyncedRecords(state, 'pending').length > 0) this.scheduleRun(PUSH_DELAY_MS);
  }

  private scheduleRun(delayMs: number): void {
    this.cancelTimer();
    if (this.isStarted) this.timer = setTimeout(() => void this.enqueueRun(), delayMs);
  }

  private cancelTimer(): void {
    if (this.timer !== null) clearTimeout(this.timer);
    this.timer = null;
  }

  private enqueueRun(): Promise<void> {
    this.lastRun = this.lastRun.then(() => this.runSync());
    return this.lastRun;
  }

  private async runSync(): Promise<void> {
    const { dispatch } = this.store;
    this.cancelTimer();
    if (!this.canSync()) return;
    const isFullSync = this.isPullDue;
    this.isPullDue = false;
    dispatch(statusChanged({ isSyncing: true }));
    try {
      if (isFullSync) await dispatch(pushRecords('refused'));
      await dispatch(pushRecords('pending'));
      if (isFullSync) {
        await dispatch(refreshEntitlement());
        await dispatch(pullChanges());
        await dispatch(fetchMissingUserFields());
      }
      this.failureCount = 0;
      dispatch(
        statusChanged({
          syncErrorCode: null,
          lastSyncedAt: this.services.getCurrentTime().toISOString(),
        }),
      );
    } catch (error) {
      this.isPullDue ||= isFullSync;
      this.handleFailure(error);
    }
    dispatch(statusChanged({ isSyncing: false }));
  }

  private handleFailure(error: unknown): void {
    if (isAccountChangeError(error)) return;
    const apiError = error instanceof ApiError ? error : null;
    const backoffMs =
      Math.min(PUSH_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS) *
      (1 + Math.random() / 2);
    this.failureCount += 1;
    this.scheduleRun(Math.max(backoffMs, (apiError?.details.retryAfterSeconds ?? 0) * 1000));
    this.store.dispatch(statusChanged({ syncErrorCode: apiError?.code ?? 'unknown' }));
  }
}
