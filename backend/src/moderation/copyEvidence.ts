import { profileSchema } from '@onetwo/domain/account/profile';
import { MINUTE_MS } from '@onetwo/domain/common/durations';
import { commentSchema } from '@onetwo/domain/community/comment';
import { postSchema, postVideoSchema } from '@onetwo/domain/community/post';
import { messageSchema } from '@onetwo/domain/messages/message';
import {
  getTargetPath,
  type Evidence,
  type Report,
  type TargetType,
} from '@onetwo/domain/moderation/report';
import {
  Timestamp,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import type { BackendContext } from '../common/context';
import { parseSnapshot } from '../common/documents';
import { getEvidenceReference } from './references';

/** Firestore serves past versions for an hour. The rest is a margin for clock differences. */
const MAX_READ_AGE_MS = 50 * MINUTE_MS;

type ReadEvidence = (
  transaction: Transaction,
  reference: DocumentReference,
) => Promise<Evidence | null>;

function createEvidence(title: string, body: string, photoKey: string | null): Evidence {
  return { title, body, photoKeys: photoKey ? [photoKey] : [], youtubeId: null };
}

const evidenceReaders: Record<TargetType, ReadEvidence> = {
  async post(transaction, reference) {
    const videoReference = reference.collection('attachments').doc('video');
    const [postSnapshot, videoSnapshot] = await transaction.getAll(reference, videoReference);
    const post = parseSnapshot(postSnapshot, postSchema);
    return (
      post && {
        title: post.title,
        body: [post.body, ...(post.poll?.options ?? [])].join('\n'),
        photoKeys: post.photoKeys,
        youtubeId: parseSnapshot(videoSnapshot, postVideoSchema)?.youtubeId ?? null,
      }
    );
  },
  async comment(transaction, reference) {
    const comment = parseSnapshot(await transaction.get(reference), commentSchema);
    return comment && createEvidence('', comment.body, null);
  },
  async message(transaction, reference) {
    const message = parseSnapshot(await transaction.get(reference), messageSchema);
    return message && createEvidence('', message.text, message.photoKey);
  },
  async user(transaction, reference) {
    const profile = parseSnapshot(await transaction.get(reference), profileSchema);
    return profile && createEvidence(profile.nickname, profile.bio, profile.avatarKey);
  },
};

/** Reads the target as of `reportedAt`, because its author can edit it before this runs. */
function readEvidence(
  firestore: Firestore,
  report: Report,
  reportedAt: Timestamp,
): Promise<Evidence | null> {
  const path = getTargetPath(report);
  if (path === null) return Promise.resolve(null);
  const isRecent = Timestamp.now().toMillis() - reportedAt.toMillis() < MAX_READ_AGE_MS;
  return firestore.runTransaction(
    (transaction) => evidenceReaders[report.targetType](transaction, firestore.doc(path)),
    { readOnly: true, readTime: isRecent ? reportedAt : undefined },
  );
}

/** Stores the operators' copy of the content, unless it exists or the report is resolved. */
export async function copyEvidence(
  { firestore }: BackendContext,
  report: Report,
  reportedAt: Timestamp,
): Promise<void> {
  const evidence = await readEvidence(firestore, report, reportedAt);
  if (evidence === null) return;
  const reportReference = firestore.doc(`reports/${report.id}`);
  const evidenceReference = getEvidenceReference(reportReference);
  await firestore.runTransaction(async (transaction) => {
    const [current, stored] = await transaction.getAll(reportReference, evidenceReference);
    if (current?.get('status') === 'open' && !stored?.exists) {
      transaction.create(evidenceReference, evidence);
    }
  });
}
