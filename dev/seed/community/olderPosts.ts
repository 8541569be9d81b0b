import type { SeedPost } from './seedPost';

type ShortPost = [name: string, by: string, board: SeedPost['board'], title: string, body: string];

/** One every nine hours, so that the feed has a second page. */
const SHORT_POSTS: ShortPost[] = [
  [
    'southpaw',
    'boxer-01',
    'technique',
    '사우스포 상대할 때 앞발 위치',
    '앞발을 상대 앞발 바깥에 두라는 말, 사우스포 입장에서도 똑같습니다. 바깥을 뺏기면 뒷손 길이 바로 열려요.',
  ],
  [
    'mouthguard',
    'boxer-10',
    'gear',
    '마우스피스 성형 두 번 실패하고 배운 것',
    '끓는 물에 너무 오래 두면 흐물흐물해집니다. 설명서의 시간을 지키고, 혀로 밀면서 공기를 빨아들이세요.',
  ],
  [
    'jump-rope',
    'boxer-04',
    'beginner',
    '줄넘기만 2주째인데 원래 이런가요',
    '네, 원래 그렇습니다. 저도 한 달 했어요. 그때 만든 종아리로 지금 스텝 밟습니다. 그만두지 마세요!',
  ],
  [
    'body-shot',
    'boxer-16',
    'sparring',
    '바디 한 대에 주저앉은 날',
    '얼굴만 막느라 팔꿈치가 떠 있었어요. 맞고 2초 뒤에 온다는 게 무슨 말인지 알았습니다. 오늘부터 복근 운동 추가합니다.',
  ],
  [
    'checklist',
    'boxer-05',
    'tournament',
    '첫 대회 준비물 정리해 봤어요',
    '신분증, 마우스피스, 핸드랩, 복싱화, 홍·청 경기복, 수건, 간식. 머리 긴 분은 헤어네트도요. 대회 요강은 꼭 한 번 더 읽어 보세요.',
  ],
  [
    'late-dinner',
    'boxer-02',
    'diet',
    '밤 10시에 운동 끝나면 뭐 드세요?',
    '안 먹으면 잠이 안 오고 먹으면 체중이 그대로네요. 요즘은 두유와 바나나로 버티는 중입니다.',
  ],
  [
    'english-gym',
    'boxer-21',
    'beginner',
    'Boxing gym words I wish I had known',
    '미트 is pad work, 샌드백 is the heavy bag, and 관장님 is the head coach. When you hear 가드, your hands are down.',
  ],
  [
    'shadow',
    'boxer-08',
    'technique',
    '쉐도우 할 때 상대를 그리는 방법',
    '라운드마다 주제를 하나만 정합니다. 1라운드는 들어오는 상대, 2라운드는 도망가는 상대. 그것만으로 발이 움직여요.',
  ],
  [
    'eyes',
    'boxer-12',
    'sparring',
    '주먹이 오면 자꾸 눈을 감아요',
    '파트너가 글러브로 이마를 톡톡 치는 동안 끝까지 보는 연습을 한 달 했더니 많이 나아졌습니다.',
  ],
  [
    'shoes',
    'boxer-15',
    'gear',
    '복싱화 꼭 필요할까요? 3개월 사용기',
    '러닝화 신을 때보다 피벗이 훨씬 편합니다. 다만 쿠션이 없어서 줄넘기할 때는 갈아 신어요.',
  ],
  [
    'morning',
    'member',
    'beginner',
    '새벽 운동 100일 채웠습니다',
    '알람을 침대에서 먼 곳에 두고 가방은 전날 싸 두는 게 전부였어요. 이제는 안 가면 하루가 찌뿌둥합니다.',
  ],
  [
    'weigh-in',
    'boxerkim',
    'diet',
    '계체 끝나고 경기 전까지 먹는 것',
    '이온 음료를 조금씩 마시고 죽이나 바나나를 먹습니다. 국밥 먹고 올라갔다가 후회한 적이 있어요.',
  ],
  [
    'judging',
    'coach-mapo',
    'tournament',
    '생활체육 판정은 무엇을 볼까요',
    '세게 친 것보다 정확하게 맞힌 것을 봅니다. 치고 나서 자세가 무너지지 않는 쪽이 인상도 좋습니다.',
  ],
];

export const OLDER_POSTS: SeedPost[] = [
  {
    name: 'time-poll',
    by: 'boxer-03',
    board: 'technique',
    ageHours: 120,
    title: '다들 주로 언제 운동하세요?',
    body: '저녁에는 샌드백 자리가 없어서 시간을 옮겨 볼까 합니다.',
    likeCount: 4,
    pictures: ['heavyBag'],
    poll: { votesByOption: { '출근 전': 5, 점심시간: 2, '퇴근 후': 12 }, remainingHours: -24 },
  },
  ...SHORT_POSTS.map(([name, by, board, title, body], index) => ({
    name,
    by,
    board,
    title,
    body,
    ageHours: 30 + 9 * index,
    likeCount: 2 + ((index * 5) % 7),
  })),
];
