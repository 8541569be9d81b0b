import { deleteEntry, saveEntry } from '@onetwo/frontend/services/training/editEntries';
import { listLocalEntries } from '@onetwo/frontend/services/training/entries';
import { syncTraining } from '@onetwo/frontend/services/training/syncTraining';
import { onlineManager } from '@tanstack/react-query';
import fc from 'fast-check';
import { createMember } from '../../support/admin';
import { createDevice, stopAllServices, stopServices } from '../../support/device';
import { createEntry, readServerNotes, withLostAcknowledgement } from '../../support/training';

const ACTIONS = [
  'create',
  'edit',
  'edit',
  'delete',
  'sync',
  'sync',
  'syncOffline',
  'killMidSync',
  'restart',
] as const;

const stepsArbitrary = fc.array(
  fc.record({ action: fc.constantFrom(...ACTIONS), deviceIndex: fc.nat(1), entryIndex: fc.nat(2) }),
  { minLength: 20, maxLength: 30 },
);

/** What the account must hold: the last edit to be acknowledged wins, and a deletion beats it. */
interface Model {
  notesById: Map<string, string>;
  deletedIds: Set<string>;
}

async function startClient(uid: string, model: Model) {
  const device = createDevice();
  const unsentNotes = new Map<string, string>();
  let services = await device.startServices(uid);

  async function restartApp() {
    await stopServices(services);
    services = await device.startServices();
  }

  async function runSync() {
    await syncTraining(services, uid, () => {});
    unsentNotes.forEach((notes, id) => model.notesById.set(id, notes));
    unsentNotes.clear();
  }

  async function saveNotes(id: string, notes: string) {
    await saveEntry(services, uid, createEntry(id, { notes }));
    unsentNotes.set(id, notes);
  }

  const listEntries = () => listLocalEntries(services, uid);

  async function applyAction(
    action: (typeof ACTIONS)[number],
    entryIndex: number,
    stepName: string,
  ) {
    const entries = await listEntries();
    const entry = entries[entryIndex % entries.length];
    if (action === 'create' || !entry) {
      await saveNotes(stepName, stepName);
      if (entries.length === 0) await runSync();
    } else if (action === 'edit') {
      await saveNotes(entry.id, stepName);
    } else if (action === 'delete') {
      await deleteEntry(services, uid, entry.id);
      model.deletedIds.add(entry.id);
    } else if (action === 'sync') {
      await runSync();
    } else if (action === 'syncOffline') {
      onlineManager.setOnline(false);
      await expect(runSync()).rejects.toThrow('common.errors.network');
      onlineManager.setOnline(true);
    } else {
      if (action === 'killMidSync') {
        // It rejects only if there was a change to send.
        await syncTraining(withLostAcknowledgement(services), uid, () => {}).catch(() => {});
      }
      await restartApp();
    }
  }

  return { applyAction, runSync, listEntries };
}

it('ends with two devices equal to the server and nothing lost, whatever happens', async () => {
  let runIndex = 0;
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      runIndex += 1;
      const uid = `boxer${runIndex}`;
      await createMember(uid);
      const model: Model = { notesById: new Map(), deletedIds: new Set() };
      const clients = [await startClient(uid, model), await startClient(uid, model)];

      for (const [index, { action, deviceIndex, entryIndex }] of steps.entries()) {
        await clients[deviceIndex]!.applyAction(action, entryIndex, `${uid}-step${index}`);
      }
      for (const client of [...clients, ...clients]) await client.runSync();

      const expectedNotes = Object.fromEntries(
        [...model.notesById].filter(([id]) => !model.deletedIds.has(id)),
      );
      expect(await readServerNotes(uid)).toEqual(expectedNotes);
      for (const client of clients) {
        const entries = await client.listEntries();
        expect(Object.fromEntries(entries.map(({ id, notes }) => [id, notes]))).toEqual(
          expectedNotes,
        );
        expect(entries.filter(({ syncStatus }) => syncStatus !== 'synced')).toEqual([]);
      }
      await stopAllServices();
    }),
    { seed: 12, numRuns: 5, endOnFailure: true },
  );
}, 180_000);
