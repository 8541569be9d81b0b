export const region = {
  title: '내 지역',
  search: '시·군·구 검색',
  province: '시·도',
  detect: '현재 위치로 찾기',
  privacy: '위치는 휴대폰 안에서만 쓰고, 시·군·구만 저장해요.',
  detected: '지금 계신 곳이 여기인가요?',
  confirm: '이 지역으로 설정',
  saved: '지금 설정된 지역',
  clear: '해제',
  failures: {
    denied: '위치 권한이 꺼져 있어요. 아래 목록에서 직접 고르거나 설정에서 허용해 주세요.',
    unavailable: '현재 위치를 확인하지 못했어요. 위치 서비스를 켜거나 아래 목록에서 골라 주세요.',
    notFound: '현재 위치에 맞는 국내 지역이 없어요. 아래 목록에서 골라 주세요.',
  },
  empty: {
    title: '찾는 지역이 없어요',
    message: '동 이름 대신 강남구, 수원시처럼 시·군·구 이름으로 검색해 보세요.',
  },
};
