// With `--inspect-functions`, the Firebase CLI names the next Function in an IPC message and then
// sends the request over a socket. On a reused socket the request can overtake the message and run
// the previous Function. A new connection is always read after the message.
import { subscribe } from 'node:diagnostics_channel';
import type { ServerResponse } from 'node:http';

subscribe('http.server.request.start', (message) => {
  (message as { response: ServerResponse }).response.setHeader('Connection', 'close');
});
