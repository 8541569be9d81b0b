import { buildEntrants, buildTournament } from '@onetwo/domain/tournaments/fixtures';
import { createContactRequest } from '../../seed/moderationDocuments';
import { callAs, firestore, getRefusalReason, writeDocuments } from '../support/functions';
import { buildGymRequest, GYM_DETAILS } from '../support/gymsDocuments';
import { createGymCast } from '../support/gymsFunctions';
import { listTextSamples, type TextLimits } from '../support/textSamples';
import { createTournamentDocuments } from '../support/tournaments';

/** A call that leaves one document in `collectionPath`, with the text in `storedField`. */
interface TextCall {
  call: (text: string) => Promise<unknown>;
  collectionPath: string;
  storedField: string;
}

const required = (maxLength: number): TextLimits => ({ maxLength, isRequired: true });
const optional = (maxLength: number): TextLimits => ({ maxLength, isRequired: false });

const tournament = buildTournament();
const [entrant] = buildEntrants(1);

const notice = (field: string): TextCall => ({
  call: (text) =>
    callAs('coach', 'gyms-saveNotice', {
      gymId: 'gym',
      noticeId: 'new',
      content: { title: 'Closed', body: 'On Monday', isPinned: false, [field]: text },
    }),
  collectionPath: 'gyms/gym/notices',
  storedField: field,
});

const classTitle: TextCall = {
  call: (title) =>
    callAs('coach', 'gyms-saveClass', {
      gymId: 'gym',
      schedule: { title, start: '19:00', end: '20:00', weekdays: [1] },
      replacedSlotId: null,
    }),
  collectionPath: 'gyms/gym/classSlots',
  storedField: 'title',
};

const gym = (field: string): TextCall => ({
  call: (text) =>
    callAs('operator', 'gyms-saveGym', {
      gymId: 'new',
      details: { ...GYM_DETAILS, [field]: text },
    }),
  collectionPath: 'gyms',
  storedField: field,
});

const rejectionReason: TextCall = {
  async call(reason) {
    await writeDocuments({ 'gymRequests/new': buildGymRequest('boxer') });
    await callAs('operator', 'gyms-rejectGymRequest', { requestId: 'new', reason });
  },
  collectionPath: 'gymRequests',
  storedField: 'rejectionReason',
};

const contactAnswer: TextCall = {
  async call(answerText) {
    await writeDocuments({ 'contactRequests/new': createContactRequest('boxer') });
    await callAs('operator', 'moderation-answerContactRequest', { requestId: 'new', answerText });
  },
  collectionPath: 'contactRequests',
  storedField: 'answerText',
};

const tournamentField = (field: string): TextCall => ({
  call: (text) =>
    callAs('operator', 'tournaments-saveTournament', {
      tournamentId: 'new',
      expectedRevision: 0,
      fields: { ...tournament, [field]: text },
    }),
  collectionPath: 'tournaments',
  storedField: field,
});

const bout = (
  storedField: string,
  createDetails = (text: string): object => ({ [storedField]: text }),
): TextCall => ({
  call: (text) =>
    callAs('operator', 'tournaments-addBout', {
      tournamentId: tournament.id,
      boutId: 'new',
      date: tournament.startDate,
      ring: 'A',
      details: {
        ...{ division: '', weightClass: '-65kg', round: '', red: entrant, blue: null },
        ...createDetails(text),
      },
    }),
  collectionPath: `tournaments/${tournament.id}/bouts`,
  storedField,
});

const FIELDS: [name: string, TextLimits, TextCall][] = [
  ['notice title', required(60), notice('title')],
  ['notice body', required(2000), notice('body')],
  ['class title', required(30), classTitle],
  ['gym name', required(40), gym('name')],
  ['gym neighbourhood', required(40), gym('neighbourhood')],
  ['gym address', required(100), gym('address')],
  ['rejection reason', optional(200), rejectionReason],
  ['contact answer', required(2000), contactAnswer],
  ['tournament name', required(80), tournamentField('name')],
  ['tournament venue', required(80), tournamentField('venue')],
  ['division', optional(40), bout('division')],
  ['weight class', required(40), bout('weightClass')],
  ['round', optional(40), bout('round')],
  ['entrant name', required(40), bout('redName', (name) => ({ red: { ...entrant, name } }))],
  [
    'entrant gym',
    optional(40),
    bout('redGymName', (gymName) => ({ red: { ...entrant, gymName } })),
  ],
];

/** Returns null if the call is refused. Deletes the document, so that the next call creates it. */
async function storeText({ call, collectionPath, storedField }: TextCall, text: string) {
  if ((await getRefusalReason(call(text))) !== null) return null;
  const { docs } = await firestore.collection(collectionPath).get();
  // A class slot's id derives from its content.
  const snapshot = docs.find(({ id }) => id === 'new') ?? docs[0]!;
  await snapshot.ref.delete();
  return snapshot.get(storedField);
}

beforeEach(() =>
  Promise.all([createGymCast(), writeDocuments(createTournamentDocuments(tournament))]),
);

it.each(FIELDS)('stores or refuses each sample text as the %s', async (_, limits, textCall) => {
  for (const { name, text, expectedText } of listTextSamples(limits)) {
    expect([name, await storeText(textCall, text)]).toEqual([name, expectedText]);
  }
});
