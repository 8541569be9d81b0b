import type { NoticeContent } from '@onetwo/domain/gyms/notice';
import type { ClassSchedule } from '@onetwo/domain/gyms/timetable';

/** Newest first. */
export const NOTICES_BY_GYM_ID: Record<string, NoticeContent[]> = {
  'gym-gangnam': [
    {
      title: '이번 주 토요일 합동 스파링',
      body: '토요일 오후 2시에 마포 챔프 복싱짐 관원들과 합동 스파링을 합니다. 체급과 경력에 맞춰 2분 2라운드씩 진행해요. 참가하실 분은 목요일까지 말씀해 주세요.',
      isPinned: false,
    },
    {
      title: '샌드백 두 개를 새로 달았습니다',
      body: '창가 쪽 샌드백을 교체했습니다. 아직 단단하니 핸드랩을 꼭 감고 쳐 주세요.',
      isPinned: false,
    },
    {
      title: '스파링 안전 수칙',
      body: '헤드기어와 마우스피스 없이는 링에 올라갈 수 없습니다.\n글러브는 14온스 이상, 스파링은 코치가 볼 때만 합니다.\n머리가 아프거나 어지러우면 바로 알려 주세요.',
      isPinned: true,
    },
    {
      title: '생활체육 대회 출전자 모집',
      body: '6개월 이상 운동한 관원이면 누구나 나갈 수 있습니다. 출전자는 화·목 선수반에서 따로 준비합니다.',
      isPinned: false,
    },
  ],
  'gym-mapo': [
    {
      title: '샤워실 공사 안내',
      body: '다음 주 월요일과 화요일은 샤워실을 쓸 수 없습니다. 수업은 그대로 진행합니다.',
      isPinned: false,
    },
    {
      title: '처음 오시는 분께',
      body: '운동복과 실내 운동화만 챙겨 오세요. 첫 주에는 글러브와 줄넘기를 빌려 드립니다.',
      isPinned: true,
    },
  ],
  'gym-haeundae': [
    {
      title: '일요일 해변 로드워크',
      body: '일요일 아침 7시 동백섬 입구에서 모입니다. 5km를 천천히 뛰고 모래사장에서 섀도복싱을 해요.',
      isPinned: true,
    },
  ],
};

const EVENING_CLASSES: ClassSchedule[] = [
  { title: '저녁 입문반', start: '19:00', end: '20:00', weekdays: [1, 2, 3, 4, 5] },
  { title: '미트·기술반', start: '20:30', end: '21:30', weekdays: [1, 3, 5] },
];

export const CLASSES_BY_GYM_ID: Record<string, ClassSchedule[]> = {
  'gym-gangnam': [
    ...EVENING_CLASSES,
    { title: '새벽반', start: '06:00', end: '07:00', weekdays: [1, 2, 3, 4, 5] },
    { title: '점심 체력훈련', start: '12:10', end: '12:50', weekdays: [2, 4] },
    { title: '선수반', start: '20:30', end: '22:00', weekdays: [2, 4] },
    { title: '주말 기본기', start: '11:00', end: '12:00', weekdays: [6, 7] },
    { title: '매스 스파링', start: '14:00', end: '16:00', weekdays: [6, 7] },
  ],
  'gym-mapo': [
    ...EVENING_CLASSES,
    { title: '오픈 스파링', start: '13:00', end: '15:00', weekdays: [6] },
  ],
  'gym-haeundae': [
    ...EVENING_CLASSES,
    { title: '해변 로드워크', start: '07:00', end: '08:30', weekdays: [7] },
  ],
};

/** Feedback by the coach of `gym-gangnam`, by entry id. */
export const FEEDBACK_BY_ENTRY_ID = {
  'entry-member-1':
    '잽을 내고 돌아오는 손이 많이 빨라졌어요. 다음 시간에는 원투 뒤에 한 발 빠지는 것까지 이어서 해 봅시다.',
  'entry-boxerkim-0':
    '3라운드에 가드가 내려갑니다. 대회 전까지 샌드백 마지막 30초는 가드만 생각하세요.',
  'entry-boxer-02-0': '꾸준히 나오는 게 제일 어렵습니다. 훅 칠 때 팔꿈치 높이만 신경 써 주세요.',
  'entry-boxer-04-0': '스텝이 가벼워졌네요. 이제 줄넘기는 3라운드로 줄이고 미트를 늘려 봅시다.',
};
