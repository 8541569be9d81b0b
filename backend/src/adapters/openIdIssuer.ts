import { createRemoteJWKSet, customFetch, jwtVerify, type JWTPayload } from 'jose';
import * as z from 'zod';
import { assertSuccess, fetchWithTimeout } from './http';

const CLOCK_TOLERANCE_SECONDS = 30;

const discoverySchema = z.object({
  token_endpoint: z.url(),
  jwks_uri: z.url(),
  revocation_endpoint: z.url().optional(),
});

interface OpenIdIssuer {
  tokenEndpoint: string;
  revocationEndpoint: string | undefined;
  /** Checks the signature, issuer, audience and expiry, and throws a `JOSEError` if one fails. */
  verifyToken(token: string, audience: string | string[]): Promise<JWTPayload>;
}

const issuersByUrl = new Map<string, OpenIdIssuer>();

async function fetchMetadata(url: string): Promise<Response> {
  const response = await fetchWithTimeout(url);
  assertSuccess(response, `Request for ${url}`);
  return response;
}

/** Reads the issuer's discovery document, once for each Functions instance. */
export async function discoverIssuer(issuerUrl: string): Promise<OpenIdIssuer> {
  const cachedIssuer = issuersByUrl.get(issuerUrl);
  if (cachedIssuer) return cachedIssuer;

  const response = await fetchMetadata(`${issuerUrl}/.well-known/openid-configuration`);
  const discovery = discoverySchema.parse(await response.json());
  const keys = createRemoteJWKSet(new URL(discovery.jwks_uri), { [customFetch]: fetchMetadata });
  const issuer: OpenIdIssuer = {
    tokenEndpoint: discovery.token_endpoint,
    revocationEndpoint: discovery.revocation_endpoint,
    async verifyToken(token, audience) {
      const { payload } = await jwtVerify(token, keys, {
        issuer: issuerUrl,
        audience,
        algorithms: ['RS256'],
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      });
      return payload;
    },
  };
  issuersByUrl.set(issuerUrl, issuer);
  return issuer;
}
