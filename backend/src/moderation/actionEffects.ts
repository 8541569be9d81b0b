import type { Profile } from '@onetwo/domain/account/profile';
import { AppError } from '@onetwo/domain/common/errors';
import type { ModerationActionType } from '@onetwo/domain/moderation/moderationAction';
import type { Report, Target } from '@onetwo/domain/moderation/report';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

interface ActionState {
  transaction: Transaction;
  target: Target;
  /** Null if the target no longer exists. */
  content: DocumentSnapshot | null;
  /** Null if the account has been deleted. */
  owner: { profile: Profile; snapshot: DocumentSnapshot } | null;
}

/** Writes an action's effect. Returns the new status of the open reports, or null to keep them. */
type ApplyEffect = (state: ActionState) => Exclude<Report['status'], 'open'> | null;

function setSuspended({ transaction, owner }: ActionState, suspended: boolean): void {
  if (owner === null) throw new AppError('common.errors.notFound');
  if (suspended && owner.profile.roles.includes('operator')) {
    throw new AppError('moderation.errors.operatorSuspension');
  }
  transaction.update(owner.snapshot.ref, { suspended });
}

export const actionEffects: Record<ModerationActionType, ApplyEffect> = {
  remove({ transaction, target, content }) {
    if (content === null || content.get('status') === 'deleted') return 'actioned';
    if (target.targetType === 'message') transaction.delete(content.ref);
    else if (target.targetType === 'user') {
      transaction.update(content.ref, { bio: '', avatarKey: null });
    } else transaction.update(content.ref, { status: 'removed' });
    return 'actioned';
  },
  restore({ transaction, content }) {
    if (content === null || !['auto_hidden', 'removed'].includes(content.get('status'))) {
      throw new AppError('moderation.errors.notRestorable');
    }
    transaction.update(content.ref, { status: 'visible' });
    return 'dismissed';
  },
  dismiss({ transaction, content }) {
    // Without an open report, a hidden post would never be reviewed.
    if (content?.get('status') === 'auto_hidden') {
      transaction.update(content.ref, { status: 'visible' });
    }
    return 'dismissed';
  },
  suspend(state) {
    setSuspended(state, true);
    // Reported content still needs its own decision.
    return state.target.targetType === 'user' ? 'actioned' : null;
  },
  reinstate(state) {
    setSuspended(state, false);
    return null;
  },
};
