import express from 'express';
import { OAuth2Issuer, OAuth2Service } from 'oauth2-mock-server';
import { startLocalServer } from './localServer';

/** Starts an OpenID provider that approves every request and signs with a real RSA key. */
export async function startOpenIdServer() {
  const issuer = new OAuth2Issuer();
  const service = new OAuth2Service(issuer);
  await issuer.keys.generate('RS256');
  // The library does not parse the body of a revocation.
  const server = await startLocalServer(
    express().use(express.urlencoded(), service.requestHandler),
  );
  issuer.url = server.url;
  const variables = {
    KAKAO_ISSUER: server.url,
    NAVER_ISSUER: server.url,
    GOOGLE_ISSUER: server.url,
    APPLE_ISSUER: server.url,
  };
  return { ...server, issuer, service, variables };
}

export type OpenIdServer = Awaited<ReturnType<typeof startOpenIdServer>>;
