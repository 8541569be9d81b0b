import { profileSchema, type Profile } from '@onetwo/domain/account/profile';
import { getPostPath } from '@onetwo/domain/community/comment';
import {
  moderationActionSchema,
  type ActionRequest,
  type ModerationAction,
  type ModerationActionType,
} from '@onetwo/domain/moderation/moderationAction';
import { getTargetPath, type Target } from '@onetwo/domain/moderation/report';
import type { NotificationType } from '@onetwo/domain/notifications/notification';
import {
  FieldValue,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import type { BackendContext } from '../common/context';
import { fetchDocument, parseSnapshot } from '../common/documents';
import { createNotification } from '../notifications/createNotification';
import { actionEffects } from './actionEffects';
import { getEvidenceReference, queryOpenReports } from './references';

const SUBJECT_MAX_LENGTH = 100;

/** The fields that an action keeps of a target whose account has been deleted. */
export const ANONYMOUS_TARGET = { targetId: null, parentId: null, ownerId: null, subject: '' };

const NOTIFICATION_TYPES: Record<ModerationActionType, NotificationType> = {
  remove: 'contentRemoved',
  restore: 'contentRestored',
  dismiss: 'reportDismissed',
  suspend: 'accountSuspended',
  reinstate: 'accountReinstated',
};

function getSubject({ targetType }: Target, content: DocumentSnapshot | null): string {
  const text: string = content?.get(targetType === 'comment' ? 'body' : 'title') ?? '';
  return [...text].slice(0, SUBJECT_MAX_LENGTH).join('');
}

function getNotificationPath({ type, targetType, targetId, parentId }: ModerationAction): string {
  if (type === 'suspend' || type === 'reinstate') return '/settings/contact';
  if (targetType === 'post' && targetId) return getPostPath(targetId);
  if (targetType === 'comment' && type !== 'remove' && parentId && targetId) {
    return getPostPath(parentId, targetId);
  }
  return '/policies/community';
}

async function writeAction(
  firestore: Firestore,
  transaction: Transaction,
  { actionId, type, target }: ActionRequest,
  operatorId: string,
): Promise<void> {
  async function readExisting(path: string | null): Promise<DocumentSnapshot | null> {
    const snapshot = path === null ? null : await transaction.get(firestore.doc(path));
    return snapshot?.exists ? snapshot : null;
  }

  const actionPath = `moderationActions/${actionId}`;
  if (await readExisting(actionPath)) return;
  const content = await readExisting(getTargetPath(target));
  const ownerSnapshot = await readExisting(target.ownerId && `users/${target.ownerId}`);
  const openReports = await transaction.get(queryOpenReports(firestore, target));

  const profile = parseSnapshot(ownerSnapshot ?? undefined, profileSchema);
  const owner = profile && ownerSnapshot && { profile, snapshot: ownerSnapshot };
  const status = actionEffects[type]({ transaction, target, content, owner });

  const resolvedReports = status === null ? [] : openReports.docs;
  for (const { ref } of resolvedReports) {
    transaction.delete(getEvidenceReference(ref));
    // An open report is the last thing that names a deleted account.
    if (owner === null) transaction.delete(ref);
    else transaction.update(ref, { status, resolvedAt: FieldValue.serverTimestamp() });
  }
  transaction.create(firestore.doc(actionPath), {
    ...target,
    // The id of a conversation also names the reporter, whose account can be deleted later.
    parentId: target.targetType === 'comment' ? target.parentId : null,
    subject: getSubject(target, content),
    ...(owner === null && ANONYMOUS_TARGET),
    type,
    operatorId,
    reportCount: resolvedReports.length,
    createdAt: FieldValue.serverTimestamp(),
  });
}

/** Applies an operator's decision, resolves the reports, records it and notifies the author. */
export async function applyAction(
  context: BackendContext,
  request: ActionRequest,
  operator: Profile,
): Promise<void> {
  const { firestore } = context;
  await firestore.runTransaction((transaction) =>
    writeAction(firestore, transaction, request, operator.id),
  );
  const actionReference = firestore.doc(`moderationActions/${request.actionId}`);
  const action = await fetchDocument(actionReference, moderationActionSchema);
  if (!action?.ownerId) return;
  await createNotification(context, {
    recipientId: action.ownerId,
    cause: `moderationAction:${action.id}`,
    type: NOTIFICATION_TYPES[action.type],
    actorId: null,
    path: getNotificationPath(action),
    subject: action.subject,
  });
}
