import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** Holds uploads in memory: PUT, GET and DELETE on `/{key}`, and `GET /?prefix=` to list them. */
export async function startMediaServer(host: string, port: number): Promise<Server> {
  const objects = new Map<string, { bytes: Buffer; uploadedAt: number }>();

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const url = new URL(request.url ?? '/', 'http://localhost');
    const key = url.pathname.slice(1);
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Methods', 'GET, PUT');
    response.setHeader('Access-Control-Allow-Headers', 'Content-Type');

    if (request.method === 'PUT') {
      objects.set(key, { bytes: await buffer(request), uploadedAt: Date.now() });
    } else if (request.method === 'DELETE') {
      objects.delete(key);
    } else if (request.method === 'GET' && key === '') {
      const prefix = url.searchParams.get('prefix') ?? '';
      const listing = [...objects]
        .filter(([objectKey]) => objectKey.startsWith(prefix))
        .map(([objectKey, { uploadedAt }]) => ({ key: objectKey, uploadedAt }));
      response.write(JSON.stringify(listing));
    } else if (request.method === 'GET') {
      const object = objects.get(key);
      const headers = { 'Content-Type': 'image/jpeg', 'Cache-Control': 'max-age=3600' };
      if (object) response.writeHead(200, headers).write(object.bytes);
      else response.writeHead(404);
    }
    response.end();
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch(() => response.destroy());
  });
  await once(server.listen(port, host), 'listening');
  return server;
}
