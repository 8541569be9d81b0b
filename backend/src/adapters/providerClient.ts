import type { ProviderClient } from '../common/ports';
import type { SettingsReader } from '../settings';
import { exchangeGrant } from './exchangeGrant';
import { revokeIdentity } from './revokeIdentity';

export function createProviderClient(readSettings: SettingsReader): ProviderClient {
  return {
    exchangeGrant: async (grant) => exchangeGrant(readSettings(), grant),
    revokeIdentity: async (identity) => revokeIdentity(readSettings(), identity),
  };
}
