import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import express, { type Response } from 'express';
import { LOOPBACK_HOST } from '../../environment/ports';

/** Serves `listener` on a free loopback port. */
export async function startLocalServer(listener: RequestListener) {
  const server = createServer(listener);
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}

interface RecordedRequest {
  path: string;
  authorization: string | undefined;
  body: Record<string, unknown>;
}

/** Records each request with its JSON or form body. Assign `respond` to change the response. */
export async function startRecordingServer(respond: (response: Response) => unknown) {
  const recorder = { requests: [] as RecordedRequest[], respond };
  const app = express().use(express.json(), express.urlencoded(), (request, response) => {
    const { path, headers, body } = request;
    recorder.requests.push({ path, authorization: headers.authorization, body });
    recorder.respond(response);
  });
  return Object.assign(recorder, await startLocalServer(app));
}
