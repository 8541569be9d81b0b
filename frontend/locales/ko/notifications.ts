export const notifications = {
  title: '알림',
  unread: '읽지 않음',
  unreadCount_other: '새 알림 {{count}}개',
  markAllRead: '모두 읽음',
  empty: {
    title: '아직 알림이 없어요',
    message: '댓글과 언급, 새 팔로워, 체육관과 대회 소식을 여기에 모아 드려요.',
    action: '커뮤니티 둘러보기',
  },
  guest: {
    title: '내 소식을 놓치지 마세요',
    message: '로그인하면 댓글과 체육관, 대회 소식을 알려 드려요.',
  },
  permission: {
    undetermined: '알림을 켜면 댓글과 쪽지, 대회 접수 소식을 바로 받을 수 있어요.',
    allow: '알림 켜기',
    denied: '휴대폰 알림이 꺼져 있어서 새 소식은 앱을 열어야 볼 수 있어요.',
    refusedTitle: '알림이 꺼져 있어요',
    refusedMessage:
      '쪽지와 대회 소식을 제때 알려 드릴 수 없어요. 휴대폰 설정에서 알림을 켤 수 있어요.',
  },
};
