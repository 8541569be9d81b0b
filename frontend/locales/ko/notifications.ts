export const notifications = {
  permission: { refused: '알림이 꺼져 있어서 소식을 바로 알려드릴 수 없어요.' },
};
