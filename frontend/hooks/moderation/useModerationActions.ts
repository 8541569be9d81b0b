import type { TargetType } from '@onetwo/domain/moderation/report';
import { router } from 'expo-router';
import { confirmAction, type SheetAction } from '../../store/dialogStore';
import { requireMember, requireSignIn } from '../../store/signInPromptStore';
import { useUid } from '../account/useSession';
import { useTranslation } from '../common/useTranslation';
import { useBlockMember } from './useBlockMutations';

interface ModerationTarget {
  targetType: TargetType;
  targetId: string;
  /** The author, the sender or the member. Null for a deleted account, which cannot be blocked. */
  ownerId: string | null;
  /** The post of a comment, or the conversation of a message. */
  parentId?: string;
  /** The revision of a post. */
  revision?: number;
}

type GetModerationActions = (target: ModerationTarget, onBlocked?: () => void) => SheetAction[];

/** Returns a function that gives the Report and Block entries; none for the member's own content. */
export function useModerationActions(): GetModerationActions {
  const { t } = useTranslation();
  const uid = useUid();
  const { mutate: blockMember } = useBlockMember();

  async function confirmBlock(
    blockerId: string,
    blockedId: string,
    onBlocked?: () => void,
  ): Promise<void> {
    // A guest can sign in as the very member whom they chose to block.
    if (blockerId === blockedId) return;
    const isConfirmed = await confirmAction({
      title: t('moderation.block.confirmTitle'),
      message: t('moderation.block.confirmMessage'),
      confirmLabel: t('moderation.block.confirmLabel'),
      icon: 'block',
      isDestructive: true,
    });
    if (isConfirmed) blockMember({ blockerId, blockedId }, { onSuccess: onBlocked });
  }

  return ({ ownerId, ...target }, onBlocked) => {
    if (ownerId !== null && ownerId === uid) return [];
    const params = ownerId === null ? target : { ...target, ownerId };
    const reportAction: SheetAction = {
      label: t('moderation.report.action'),
      icon: 'flag',
      onPress: () => requireMember(() => router.push({ pathname: '/report', params })),
    };
    if (ownerId === null) return [reportAction];
    return [
      reportAction,
      {
        label: t('moderation.block.action'),
        icon: 'block',
        isDestructive: true,
        onPress: () =>
          requireSignIn((blockerId) => void confirmBlock(blockerId, ownerId, onBlocked)),
      },
    ];
  };
}
