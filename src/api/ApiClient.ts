import type { AxiosRequestConfig } from 'axios';
import * as v from 'valibot';
import type { CoreServices } from '../services/types';
import { ApiError, convertHttpError, hasErrorCode } from './ApiError';
import type { Tokens } from './generated';
import { vTokens } from './generated/valibot.gen';

const DEFAULT_TIMEOUT_MS = 15_000;

export interface ApiRequest<TResult> extends Pick<
  AxiosRequestConfig,
  'method' | 'url' | 'params' | 'data' | 'timeout' | 'signal'
> {
  /** Validates the response body; omitted for a 204 response. */
  resultSchema?: v.GenericSchema<unknown, TResult>;
}

export type SessionEndReason = 'expired' | 'databaseRestored' | 'accountDeleted';

interface Session {
  tokens: Tokens | null;
  pendingRefresh: Promise<void> | null;
}

function getSessionEndReason(error: unknown): SessionEndReason | null {
  if (hasErrorCode(error, 'account_deleted')) return 'accountDeleted';
  if (hasErrorCode(error, 'account_lost')) return 'databaseRestored';
  if (!hasErrorCode(error, 'session_expired')) return null;
  return error.details.wasDatabaseRestored ? 'databaseRestored' : 'expired';
}

/** Sends requests, rejects with `ApiError`, and owns the tokens of the current session. */
export class ApiClient {
  private session: Session = { tokens: null, pendingRefresh: null };

  constructor(
    private readonly services: Pick<CoreServices, 'httpClient' | 'tokenStore' | 'network'>,
    private readonly onSessionEnd: (reason: SessionEndReason) => void,
  ) {}

  async startSession(tokens: Tokens): Promise<void> {
    await this.services.tokenStore.saveTokens(tokens);
    this.session = { tokens, pendingRefresh: null };
  }

  /** Every request in flight then rejects with `cancelled`, so no response reaches another account. */
  async endSession(): Promise<void> {
    this.session = { tokens: null, pendingRefresh: null };
    await this.services.tokenStore.clearTokens();
  }

  async sendPublic<TResult = undefined>(
    request: ApiRequest<TResult>,
    accessToken?: string,
  ): Promise<TResult> {
    if (!this.services.network.isOnline()) throw new ApiError('offline', 'The device is offline');
    const { resultSchema, ...config } = request;
    const response = await this.services.httpClient
      .request<unknown>({
        timeout: DEFAULT_TIMEOUT_MS,
        headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
        ...config,
      })
      .catch((error: unknown) => {
        throw convertHttpError(error);
      });
    if (!resultSchema) return undefined as TResult;
    const result = v.safeParse(resultSchema, response.data);
    if (!result.success) throw new ApiError('unexpected_response', v.summarize(result.issues));
    return result.output;
  }

  /** Sends as the signed-in user, and refreshes an expired access token once. */
  async send<TResult = undefined>(request: ApiRequest<TResult>): Promise<TResult> {
    const { session } = this;
    let result: TResult;
    try {
      result = await this.sendWithRefresh(session, request);
    } catch (error) {
      this.assertCurrent(session);
      const reason = getSessionEndReason(error);
      if (reason) this.onSessionEnd(reason);
      // Callers handle a lost account like any other sign-in that must be repeated.
      if (hasErrorCode(error, 'account_lost')) throw new ApiError('session_expired', error.message);
      throw error;
    }
    this.assertCurrent(session);
    return result;
  }

  private async sendWithRefresh<TResult>(
    session: Session,
    request: ApiRequest<TResult>,
  ): Promise<TResult> {
    // A new sign-in replaces a keychain entry that cannot be read, and keeps the local records.
    session.tokens ??= await this.services.tokenStore.loadTokens().catch(() => null);
    const { tokens } = session;
    this.assertCurrent(session);
    if (!tokens) throw new ApiError('session_expired', 'The token store is empty or unreadable');
    try {
      return await this.sendPublic(request, tokens.accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'token_invalid')) throw error;
    }
    // A concurrent request may have refreshed the tokens already.
    if (session.tokens === tokens)
      await (session.pendingRefresh ??= this.refreshTokens(session, tokens));
    return this.sendPublic(request, session.tokens?.accessToken);
  }

  private async refreshTokens(session: Session, { refreshToken }: Tokens): Promise<void> {
    try {
      const tokens = await this.sendPublic({
        method: 'post',
        url: '/auth/refresh',
        data: { refreshToken },
        resultSchema: vTokens,
      });
      this.assertCurrent(session);
      await this.services.tokenStore.saveTokens(tokens);
      session.tokens = tokens;
    } finally {
      session.pendingRefresh = null;
    }
  }

  private assertCurrent(session: Session): void {
    if (session !== this.session)
      throw new ApiError('cancelled', 'The session ended during the request');
  }
}
