// The emulators close idle sockets, which fails a request that reuses one at that moment.
const nodeFetch = globalThis.fetch;
globalThis.fetch = (input, init) => {
  const request = new Request(input, init);
  request.headers.set('Connection', 'close');
  return nodeFetch(request);
};
