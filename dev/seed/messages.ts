import { MINUTE_MS } from '@onetwo/domain/common/durations';
import { getConversationId } from '@onetwo/domain/messages/conversation';
import { getTimestampBefore, type SeedContext } from './context';
import type { IllustrationName } from './illustrations';

type Line = [ageMinutes: number, senderId: string, content: string | { photo: IllustrationName }];

interface SeedConversation {
  memberIds: [string, string];
  /** How many of the last messages their recipient has not read. */
  unreadCount: number;
  lines: Line[];
}

const CONVERSATIONS: SeedConversation[] = [
  {
    memberIds: ['member', 'boxerkim'],
    unreadCount: 2,
    lines: [
      [1620, 'boxerkim', '새벽잽님, 이번 주 토요일에 매스 스파링 어떠세요?'],
      [1604, 'member', '좋아요! 몇 라운드 생각하세요?'],
      [1598, 'boxerkim', '2분 3라운드요. 강도는 50% 정도로 가볍게 해요.'],
      [1590, 'member', '네, 요즘 잽 치고 가드가 내려간다고 해서 그것 좀 봐주세요 🥊'],
      [95, 'member', { photo: 'gloves' }],
      [94, 'member', '14온스인데 이걸로 괜찮을까요?'],
      [12, 'boxerkim', '그거면 충분해요. 마우스피스 꼭 챙기시고요.'],
      [11, 'boxerkim', '토요일 10시에 봬요!'],
    ],
  },
  {
    memberIds: ['member', 'coach'],
    unreadCount: 0,
    lines: [
      [3100, 'member', '관장님, 다음 대회 -70kg로 나가도 될까요? 지금 72.4예요.'],
      [3040, 'coach', '4주면 충분합니다. 굶지 말고 저녁 탄수화물만 줄여 보세요.'],
      [3031, 'member', '감사합니다. 내일 새벽 타임에 뵐게요!'],
    ],
  },
  {
    memberIds: ['member', 'boxer-11'],
    unreadCount: 1,
    lines: [
      [260, 'boxer-11', '글 잘 봤어요. 핸드랩은 몇 미터짜리 쓰시나요? 저도 손목이 자주 꺾여서요.'],
    ],
  },
  {
    memberIds: ['member', 'boxer-01'],
    unreadCount: 0,
    lines: [
      [7300, 'member', '오늘 스파링 감사했습니다. 사우스포는 역시 어렵네요.'],
      [7280, 'boxer-01', '앞발 싸움만 신경 쓰시면 금방 늘 거예요.'],
      [7279, 'boxer-01', { photo: 'sparring' }],
    ],
  },
  {
    memberIds: ['boxerkim', 'boxer-09'],
    unreadCount: 1,
    lines: [
      [700, 'boxerkim', '같은 체급이시죠? 대회 끝나고 교류 스파링 한번 해요.'],
      [48, 'boxer-09', '좋습니다. 관장님께 여쭤보고 말씀드릴게요.'],
    ],
  },
  {
    memberIds: ['coach', 'boxer-18'],
    unreadCount: 1,
    lines: [[130, 'boxer-18', '안녕하세요, 40대 초보도 저녁반 체험할 수 있을까요?']],
  },
];

async function seedConversation(
  context: SeedContext,
  { memberIds, unreadCount, lines }: SeedConversation,
): Promise<void> {
  const path = `conversations/${getConversationId(...memberIds)}`;
  const messages = await Promise.all(
    lines.map(async ([ageMinutes, senderId, content]) => ({
      senderId,
      text: typeof content === 'string' ? content : '',
      photoKey:
        typeof content === 'string'
          ? null
          : await context.uploadIllustration(senderId, content.photo),
      createdAt: getTimestampBefore(context, ageMinutes * MINUTE_MS),
    })),
  );
  messages.forEach((message, index) =>
    context.setDocument(`${path}/messages/message-${index}`, message),
  );

  const lastMessage = messages.at(-1);
  if (!lastMessage) throw new Error(`The conversation at ${path} has no lines`);
  const getUnreadCount = (uid: string): number => (uid === lastMessage.senderId ? 0 : unreadCount);
  for (const uid of memberIds) {
    const lastReadMessage = messages[messages.length - 1 - getUnreadCount(uid)];
    if (lastReadMessage)
      context.setDocument(`${path}/readMarkers/${uid}`, { readAt: lastReadMessage.createdAt });
  }
  context.setDocument(path, {
    memberIds: [...memberIds].sort(),
    lastMessage: { senderId: lastMessage.senderId, text: lastMessage.text },
    lastMessageAt: lastMessage.createdAt,
    unreadCounts: Object.fromEntries(memberIds.map((uid) => [uid, getUnreadCount(uid)])),
    unreadMemberIds: memberIds.filter((uid) => getUnreadCount(uid) > 0),
  });
}

export async function seedMessages(context: SeedContext): Promise<void> {
  for (const conversation of CONVERSATIONS) await seedConversation(context, conversation);
}
