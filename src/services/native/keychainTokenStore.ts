import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import * as v from 'valibot';
import { vTokens } from '../../api/generated/valibot.gen';
import type { TokenStore } from '../tokenStore';

const service = 'app.worthdial.tokens';

export const keychainTokenStore: TokenStore = {
  async loadTokens() {
    const credentials = await getGenericPassword({ service });
    return credentials ? v.parse(vTokens, JSON.parse(credentials.password)) : null;
  },
  async saveTokens(tokens) {
    await setGenericPassword('tokens', JSON.stringify(tokens), {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async clearTokens() {
    await resetGenericPassword({ service });
  },
};
