import { DAY_MS } from '@onetwo/domain/common/durations';
import { commentBodySchema } from '@onetwo/domain/community/comment';
import { createPostFormSchema } from '@onetwo/domain/community/postDraft';
import { feedbackContentSchema } from '@onetwo/domain/gyms/feedback';
import { membershipApplicationSchema } from '@onetwo/domain/gyms/membership';
import { coachApplicationFormSchema, gymRequestContentSchema } from '@onetwo/domain/gyms/requests';
import { messageTextSchema } from '@onetwo/domain/messages/message';
import { contactFormSchema } from '@onetwo/domain/moderation/contactRequest';
import { reportFormSchema } from '@onetwo/domain/moderation/report';
import { fightResultInputSchema } from '@onetwo/domain/profile/fightResult';
import { profileFormSchema } from '@onetwo/domain/profile/profileForm';
import { entryFormSchema } from '@onetwo/domain/training/entry';
import { BUILT_IN_ROUTINES, routineSchema } from '@onetwo/domain/training/routine';
import { doc, serverTimestamp, writeBatch, type DocumentData } from 'firebase/firestore';
import type * as z from 'zod';
import {
  createComment,
  createContactRequest,
  createMessage,
  createPost,
  createReport,
  createTarget,
  getReportPath,
} from '../../seed/moderationDocuments';
import {
  buildCoachApplication,
  buildFeedback,
  buildGym,
  buildGymRequest,
  buildMembership,
  buildSharedEntry,
} from '../support/gymsDocuments';
import { FIGHT_RESULT } from '../support/profile';
import { deleteDocuments, getFirestoreAs, isAllowed, seedDocuments } from '../support/rules';
import { listTextSamples, type TextLimits } from '../support/textSamples';

/** A write as the app makes it. `createDocument` puts the field's text into it. */
interface TextWrite {
  path: string;
  createDocument: (text: string) => DocumentData;
  authorId?: string;
  rateLimitedAction?: string;
  /** Whether it changes a document that only the server creates. */
  isUpdate?: boolean;
}

type TextField = [name: string, formSchema: z.ZodType, limits: TextLimits, write: TextWrite];

const required = (maxLength: number): TextLimits => ({ maxLength, isRequired: true });
const optional = (maxLength: number): TextLimits => ({ maxLength, isRequired: false });

const createdAt = serverTimestamp();
const postForm = createPostFormSchema('2026-01-01') as unknown as z.ZodObject;
const pollOptionSchema = postForm.shape.poll.unwrap().shape.options.element.shape.text;
const REPORT_TARGET = createTarget('user', 'other', 'other');

/** Returns a function that describes the write of `document` with the text in one of its fields. */
function defineWrite(path: string, document: object, options?: Partial<TextWrite>) {
  return (field: string): TextWrite => ({
    path,
    createDocument: (text) => ({ ...document, [field]: text }),
    ...options,
  });
}

const post = defineWrite('posts/new', createPost('owner', { createdAt }), {
  rateLimitedAction: 'post',
});
const pollOption: TextWrite = {
  ...post('poll'),
  createDocument: (text) =>
    createPost('owner', {
      createdAt,
      poll: { options: ['a', text], endsAt: new Date(Date.now() + DAY_MS) },
    }),
};
const comment = defineWrite(
  'posts/post/comments/new',
  createComment('post', 'owner', { createdAt, threadCreatedAt: createdAt }),
  { rateLimitedAction: 'comment' },
);
const message = defineWrite(
  'conversations/other_owner/messages/new',
  createMessage('owner', { createdAt }),
  { rateLimitedAction: 'message' },
);
const report = defineWrite(
  getReportPath('owner', REPORT_TARGET),
  createReport('owner', REPORT_TARGET, { createdAt }),
  { rateLimitedAction: 'report' },
);
const contact = defineWrite('contactRequests/new', createContactRequest('owner', { createdAt }));
const profile = defineWrite('users/owner', {}, { isUpdate: true });
const result = defineWrite('users/owner/fightResults/new', FIGHT_RESULT);
const entry = defineWrite(
  'trainingEntries/new',
  buildSharedEntry('owner', { updatedAt: createdAt }),
);
const routine = defineWrite('users/owner/routines/new', {
  items: BUILT_IN_ROUTINES[0].items,
  createdAt,
  updatedAt: createdAt,
});
const feedback = defineWrite(
  'trainingEntries/entry/feedback/new',
  { ...buildFeedback('coach'), createdAt },
  { authorId: 'coach' },
);
const membership = defineWrite('gyms/gym/memberships/owner/private/application', {
  realName: '김원투',
  note: '',
});
const gymRequest = defineWrite('gymRequests/new', { ...buildGymRequest('owner'), createdAt });
const coachApplication = defineWrite('coachApplications/new', {
  ...buildCoachApplication('owner'),
  createdAt,
});

const resultForm = fightResultInputSchema.shape;
const membershipForm = membershipApplicationSchema.shape;
const gymForm = gymRequestContentSchema.shape;

const FIELDS: TextField[] = [
  ['post title', postForm.shape.title, required(100), post('title')],
  ['post body', postForm.shape.body, required(5000), post('body')],
  ['poll option', pollOptionSchema, required(40), pollOption],
  ['comment', commentBodySchema, required(1000), comment('body')],
  ['message', messageTextSchema, required(1000), message('text')],
  ['report note', reportFormSchema.shape.note, optional(500), report('note')],
  ['contact request', contactFormSchema.shape.body, required(2000), contact('body')],
  ['bio', profileFormSchema.shape.bio, optional(150), profile('bio')],
  ['result tournament', resultForm.tournamentName, required(100), result('tournamentName')],
  ['result weight class', resultForm.weightClass, required(40), result('weightClass')],
  ['result opponent', resultForm.opponentName, optional(40), result('opponentName')],
  ['entry notes', entryFormSchema.shape.notes, optional(2000), entry('notes')],
  ['routine name', routineSchema.shape.name, required(30), routine('name')],
  ['feedback', feedbackContentSchema.shape.body, required(1000), feedback('body')],
  ['real name', membershipForm.realName, required(30), membership('realName')],
  ['membership note', membershipForm.note, optional(200), membership('note')],
  ['requested gym name', gymForm.name, required(40), gymRequest('name')],
  ['requested neighbourhood', gymForm.neighbourhood, required(40), gymRequest('neighbourhood')],
  ['requested address', gymForm.address, optional(100), gymRequest('address')],
  ['coach note', coachApplicationFormSchema.shape.note, optional(200), coachApplication('note')],
];

/** Deletes what it wrote, so that the next write is a creation and meets no rate limit. */
async function isWriteAllowed(write: TextWrite, text: string) {
  const { path, createDocument, authorId = 'owner', rateLimitedAction, isUpdate } = write;
  const rateLimitPath = `users/${authorId}/rateLimits/${rateLimitedAction}`;
  const firestore = getFirestoreAs(authorId);
  const batch = writeBatch(firestore);
  batch.set(doc(firestore, path), createDocument(text), { merge: isUpdate ?? false });
  if (rateLimitedAction) batch.set(doc(firestore, rateLimitPath), { writtenAt: createdAt });
  const isStored = await isAllowed(batch.commit());
  if (isStored && !isUpdate) await deleteDocuments([path, rateLimitPath]);
  return isStored;
}

beforeEach(() =>
  seedDocuments({
    'posts/post': createPost('other'),
    'gyms/gym': buildGym(),
    'gyms/gym/memberships/owner': buildMembership('owner', 'pending'),
    'trainingEntries/entry': buildSharedEntry('owner'),
  }),
);

it.each(FIELDS)(
  'accepts the same text in the form and the rules of the %s',
  async (_, formSchema, limits, write) => {
    for (const { name, text, expectedText } of listTextSamples(limits)) {
      expect({
        name,
        formOutput: formSchema.safeParse(text).data ?? null,
        isAllowed: await isWriteAllowed(write, expectedText ?? text),
      }).toEqual({ name, formOutput: expectedText, isAllowed: expectedText !== null });
    }
  },
);
