import type { AuthorizationGrant, Provider } from '@onetwo/domain/account/provider';
import type { UploadRequest } from '@onetwo/domain/media/upload';

export interface PushPayload {
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

export interface PushSender {
  send(userId: string, payload: PushPayload): Promise<void>;
}

/** The server's side of the app's `MediaStore`. */
export interface MediaBucket {
  deleteObjects(keys: string[]): Promise<void>;
  listObjects(prefix: string): Promise<{ key: string; uploadedAt: number }[]>;
}

export interface UploadSigner {
  /** Returns a short-lived address that accepts only the described upload, as `key`. */
  signUpload(key: string, upload: UploadRequest): Promise<string>;
}

export interface ProviderIdentity {
  provider: Provider;
  /** The provider's id of the user: the `sub` claim. */
  subject: string;
  /** The token that revokes the grant later, for providers that need one. */
  refreshToken: string | null;
}

export interface ProviderClient {
  /** Exchanges the grant's code and verifies the ID token that the provider returns. */
  exchangeGrant(grant: AuthorizationGrant): Promise<ProviderIdentity & { idToken: string }>;
  revokeIdentity(identity: ProviderIdentity): Promise<void>;
}
