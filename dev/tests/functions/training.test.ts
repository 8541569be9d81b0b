import {
  firestore,
  readDocument,
  writeAndDeliver,
  writeWithoutDelivery,
} from '../support/functions';

const PATH = 'trainingEntries/entry';
const FUTURE_ENTRY = { userId: 'boxer', createdAt: new Date('2100-01-01') };

it('dates an entry from the future by its arrival', async () => {
  await writeAndDeliver(PATH, FUTURE_ENTRY);
  const entry = await firestore.doc(PATH).get();
  expect(entry.get('createdAt').toMillis()).toBe(entry.createTime!.toMillis());
});

it('restores that date when the device sends its own again', async () => {
  await writeAndDeliver(PATH, FUTURE_ENTRY);
  const { createdAt } = (await readDocument(PATH))!;
  await writeAndDeliver(PATH, FUTURE_ENTRY);
  expect(await readDocument(PATH)).toMatchObject({ createdAt });
});

it('keeps the date of an entry that was saved offline earlier', async () => {
  const createdAt = new Date('2026-01-05');
  await writeAndDeliver(PATH, { userId: 'boxer', createdAt });
  expect((await readDocument(PATH))!.createdAt.toDate()).toEqual(createdAt);
});

it('leaves a tombstone blank when the event arrives late', async () => {
  const deliverEvent = await writeWithoutDelivery(PATH, FUTURE_ENTRY);
  await firestore.doc(PATH).set({ deleted: true });
  await deliverEvent();
  expect(await readDocument(PATH)).toEqual({ deleted: true });
});
