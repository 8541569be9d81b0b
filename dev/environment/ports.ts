/** A `demo-` project id makes the Firebase CLI refuse to contact any real project. */
export const PROJECT_ID = 'demo-onetwo';

export const LOOPBACK_HOST = '127.0.0.1';

const DEFAULT_PORTS = {
  app: 8081,
  firestore: 8082,
  firestoreWebsocket: 8083,
  auth: 8084,
  functions: 8085,
  hub: 8086,
  logging: 8087,
  eventarc: 8088,
  tasks: 8089,
  inspector: 8090,
  media: 8091,
};

export type Ports = typeof DEFAULT_PORTS;

/** The distance between the ports of two sets of emulators. */
export const PORT_STEP = 20;

/**
 * `ONETWO_PORT_OFFSET` moves every port, so that two checkouts can run side by side. `npm test`
 * also sets `ONETWO_WORKER_PORT_STEP`, which gives each Jest worker emulators of its own.
 */
export function getPortOffset(): number {
  const workerIndex = Number(process.env.JEST_WORKER_ID ?? 1) - 1;
  const workerStep = Number(process.env.ONETWO_WORKER_PORT_STEP ?? 0);
  return Number(process.env.ONETWO_PORT_OFFSET ?? 0) + workerIndex * workerStep;
}

export function getPorts(offset: number = getPortOffset()): Ports {
  const entries = Object.entries(DEFAULT_PORTS).map(([name, port]) => [name, port + offset]);
  return Object.fromEntries(entries) as Ports;
}

/** The app cannot read the environment; it derives the offset from the port it was loaded from. */
export function getPortsForAppPort(appPort: number): Ports {
  return getPorts(appPort - DEFAULT_PORTS.app);
}

export function getLoopbackUrl(portName: keyof Ports): string {
  return `http://${LOOPBACK_HOST}:${getPorts()[portName]}`;
}

/** Moves this process and its children off the ports of `npm run dev`, which may be running. */
export function selectTestPorts(): void {
  process.env.ONETWO_PORT_OFFSET = String(getPortOffset() + PORT_STEP);
}
