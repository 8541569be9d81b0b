import type { RoutineItem } from '@onetwo/domain/training/routine';
import type { IllustrationName } from '../illustrations';

interface SampleWorkout {
  durationMin: number;
  rounds: Record<string, number>;
  notes: string;
  illustration?: IllustrationName;
}

export const WORKOUTS: SampleWorkout[] = [
  {
    durationMin: 85,
    rounds: { jumpRope: 3, shadowBoxing: 3, heavyBag: 5, sparring: 3 },
    notes: '3라운드부터 오른손 가드가 내려간다. 잽 내고 제자리에 서 있지 말 것.',
    illustration: 'sparring',
  },
  {
    durationMin: 60,
    rounds: { jumpRope: 3, shadowBoxing: 2, heavyBag: 3, padWork: 2 },
    notes: '미트에서 원투 훅이 처음으로 소리 나게 들어갔다.',
  },
  {
    durationMin: 40,
    rounds: { roadwork: 6, conditioning: 3 },
    notes: '한강 5km. 마지막 1km는 30초 전력, 30초 조깅.',
    illustration: 'shoes',
  },
  { durationMin: 70, rounds: { jumpRope: 3, footwork: 3, heavyBag: 6 }, notes: '' },
  {
    durationMin: 110,
    rounds: { jumpRope: 3, shadowBoxing: 4, padWork: 3, lightSparring: 4 },
    notes: '사우스포와 첫 매스. 앞발 바깥을 뺏기니까 아무것도 못 했다.',
  },
  {
    durationMin: 55,
    rounds: { shadowBoxing: 3, heavyBag: 4, speedBag: 2 },
    notes: '바디 훅 칠 때 무릎 먼저 낮추기.',
    illustration: 'heavyBag',
  },
  {
    durationMin: 30,
    rounds: { jumpRope: 4, shadowBoxing: 3 },
    notes: '야근하고 30분만. 그래도 안 빠졌다.',
  },
  {
    durationMin: 90,
    rounds: { jumpRope: 3, heavyBag: 4, padWork: 3, sparring: 2 },
    notes: '더킹 뒤에 바로 카운터. 눈 감는 버릇이 많이 줄었다.',
    illustration: 'gloves',
  },
  { durationMin: 65, rounds: { footwork: 4, doubleEndBag: 3, heavyBag: 3 }, notes: '' },
  {
    durationMin: 75,
    rounds: { jumpRope: 3, shadowBoxing: 3, padWork: 4, '케틀벨 스윙': 2 },
    notes: '어깨에 힘을 빼니까 잽이 한 뼘은 더 나간다.',
  },
  {
    durationMin: 50,
    rounds: { jumpRope: 5, conditioning: 4 },
    notes: '2단 뛰기 50개 성공!',
    illustration: 'jumpRope',
  },
  {
    durationMin: 80,
    rounds: { shadowBoxing: 4, heavyBag: 6, padWork: 2 },
    notes: '라운드마다 마지막 30초는 연타. 숨 쉬는 걸 자꾸 잊는다.',
  },
  {
    durationMin: 60,
    rounds: { jumpRope: 2, footwork: 3, lightSparring: 3 },
    notes: '코너에 몰리면 뒤가 아니라 옆으로.',
  },
];

export const ROUTINES: { uid: string; name: string; items: RoutineItem[] }[] = [
  {
    uid: 'member',
    name: '출근 전 새벽 루틴',
    items: [
      { exercise: 'jumpRope', rounds: 2, roundSec: 180, restSec: 30 },
      { exercise: 'shadowBoxing', rounds: 2, roundSec: 180, restSec: 30 },
      { exercise: 'heavyBag', rounds: 4, roundSec: 180, restSec: 30 },
    ],
  },
  {
    uid: 'boxerkim',
    name: '시합 4주 전',
    items: [
      { exercise: 'shadowBoxing', rounds: 3, roundSec: 180, restSec: 30 },
      { exercise: 'sparring', rounds: 4, roundSec: 120, restSec: 60 },
      { exercise: 'heavyBag', rounds: 6, roundSec: 30, restSec: 30 },
    ],
  },
];
