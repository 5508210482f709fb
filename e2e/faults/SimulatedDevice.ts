import axios, { AxiosError } from 'axios';
import { readLatestCode } from '../../dev/devServerClient';
import { requestCode } from '../../src/api/authApi';
import { signIn } from '../../src/redux/account';
import { createRuntime, type Runtime } from '../../src/redux/createRuntime';
import { selectRecords } from '../../src/redux/records/selectors';
import { createTestDevice } from '../../test/createTestDevice';

export type NetworkFault = 'none' | 'dropRequest' | 'dropResponse' | 'duplicateRequest';

const sendOverHttp = axios.getAdapter('http');

/** The app's real store, storage and sync, with a skewed clock and a network that the test controls. */
export class SimulatedDevice {
  runtime!: Runtime;
  clockSkewMs = 0;
  chooseFault: () => NetworkFault = () => 'none';
  /** Runs after the server has handled a request and before the response arrives. */
  onResponseInFlight = () => undefined;
  /** Sends an earlier write again, as a late duplicate. */
  readonly replayWrites: (() => Promise<unknown>)[] = [];
  readonly device;

  constructor(
    private readonly apiUrl: string,
    private readonly email: string,
    private readonly getTrueTime: () => number,
  ) {
    this.device = createTestDevice({
      httpClient: axios.create({ baseURL: apiUrl, adapter: config => this.sendWithFaults(config) }),
      getCurrentTime: () => new Date(getTrueTime() + this.clockSkewMs),
    });
  }

  async restart() {
    await this.runtime?.flushStorage();
    this.runtime = await createRuntime(this.device.services);
  }

  async signIn() {
    await requestCode(this.runtime.api, { email: this.email });
    await this.runtime.store.dispatch(
      signIn(this.email, await readLatestCode(this.apiUrl, this.email)),
    );
  }

  /** Goes online without faults, signs in again if the session has expired, and syncs. */
  async recover() {
    const { chooseFault, onResponseInFlight } = this;
    Object.assign(this, { chooseFault: () => 'none', onResponseInFlight: () => undefined });
    this.device.behaviors.network = 'online';
    await this.runtime.sync.syncNow();
    if (this.runtime.store.getState().status.isSessionExpired) {
      await this.signIn();
      await this.runtime.sync.syncNow();
    }
    Object.assign(this, { chooseFault, onResponseInFlight });
  }

  getTitlesById() {
    return Object.fromEntries(
      selectRecords(this.runtime.store.getState(), 'estimate').map(({ id, data }) => [
        id,
        data.title,
      ]),
    );
  }

  private async sendWithFaults(config) {
    const send = () => {
      config.headers.set('X-Simulated-Time', new Date(this.getTrueTime()).toISOString());
      return sendOverHttp(config);
    };
    const fault = this.chooseFault();
    if (config.method === 'put') this.replayWrites.push(() => send().catch(error => error));
    if (fault === 'dropRequest') throw new AxiosError('Request dropped', 'ERR_NETWORK');
    const response = await send();
    if (fault === 'duplicateRequest') await send();
    if (fault === 'dropResponse') throw new AxiosError('Response dropped', 'ERR_NETWORK');
    this.onResponseInFlight();
    return response;
  }
}
