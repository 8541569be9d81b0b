import { fetchSnapshots } from '@onetwo/frontend/services/common/documents';
import {
  fetchTournamentMode,
  saveTournamentMode,
} from '@onetwo/frontend/services/profile/tournamentMode';
import { collection, doc, getDocFromServer, getDocsFromServer, setDoc } from 'firebase/firestore';
import { createMember, readDocument } from '../../support/admin';
import { createDevice } from '../../support/device';

const MODE_PATH = 'users/kim/private/tournamentMode';

/** Holds back Firestore's write stream, and returns the function that releases it. */
function holdWrites() {
  const { open, send } = XMLHttpRequest.prototype;
  const heldSends: (() => void)[] = [];
  const openSpy = jest.spyOn(XMLHttpRequest.prototype, 'open');
  openSpy.mockImplementation(function (this: XMLHttpRequest, method, url, ...options) {
    if (String(url).includes('/Write/channel')) {
      this.send = (body) => heldSends.push(() => send.call(this, body));
    }
    open.call(this, method, url, ...options);
  });
  return function releaseWrites() {
    openSpy.mockRestore();
    heldSends.forEach((sendHeldRequest) => sendHeldRequest());
  };
}

/** Fetches tournament mode while its write is uncommitted, then lets that write through. */
async function fetchModeDuringSave(endDate: string) {
  const services = await createDevice().startServices('kim');
  const releaseWrites = holdWrites();
  saveTournamentMode(services, 'kim', endDate).catch(() => {});
  const fetchedMode = fetchTournamentMode(services, 'kim');
  const { metadata } = await getDocFromServer(doc(services.firestore, MODE_PATH));
  expect(metadata.hasPendingWrites).toBe(true);
  releaseWrites();
  return fetchedMode;
}

beforeEach(() => createMember('kim'));

describe("a fetch that overlaps the device's own write", () => {
  it('returns the document once the server has it', async () => {
    const mode = await fetchModeDuringSave('2099-01-01');
    expect((await readDocument(MODE_PATH))?.expiresAt.toMillis()).toBe(mode!.expiresAt);
  });

  it('returns no document if the server refuses the write', async () => {
    expect(await fetchModeDuringSave('2000-01-01')).toBeNull();
  });

  it('leaves a refused document out of a list', async () => {
    const { firestore } = await createDevice().startServices('kim');
    const results = collection(firestore, 'users/kim/fightResults');
    const releaseWrites = holdWrites();
    setDoc(doc(results, 'invalid'), { outcome: 'unknown' }).catch(() => {});
    const snapshots = fetchSnapshots(results);
    expect((await getDocsFromServer(results)).size).toBe(1);
    releaseWrites();

    expect((await snapshots).map(({ id }) => id)).toEqual([]);
  });
});
