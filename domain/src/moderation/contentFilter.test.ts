import fc from 'fast-check';
import { createRequiredTextSchema } from '../common/text';
import { applyContentFilter, findContentViolation } from './contentFilter';

const ORDINARY_TEXTS = [
  '어제 스파링에서 완전 두들겨 맞았어요. 바디 맞고 죽는 줄 ㅋㅋㅋㅋㅋㅋㅋㅋ',
  '모든 펀치의 시발점은 발입니다',
  '다시 발을 모으고, 다시발바꾸기',
  '오후 3시 발표래요. 7시발 기차로 갑니다',
  '새끼손가락이랑 새끼발가락을 다쳤어요. 두 개 새끼줄',
  '마우스피스를 꽉 씹고 거울만 보지 말고 늦게 자지 마세요',
  '아저씨 발이 빨라요. 아저씨발차기 아닙니다',
  '질병 신고는 계체 전에. 감염병신고도요',
  '가드에 영향을 미친 년도별 규칙 변화',
  '체력이 걸레가 됐어요. 미친 듯이 줄넘기했습니다',
  '출장 가서도 섀도복싱. 스포츠 마사지 추천해요',
  '파라다이스 카지노 호텔 특설 링에서 열려요',
  'ㄱㅅㄱㅅ ㅎㅇㅌ',
  'He got knocked out cold by a killer liver shot.',
  'Found a chink in his armour; flame-retardant gloves from Scunthorpe.',
  'Rounds: https://youtu.be/abcdefghijk https://youtu.be/bbcdefghijk',
];

const ABUSIVE_TEXTS = [
  '시발 뭐야',
  '아시발',
  '진짜씨발',
  '시1발',
  '병.신 같네',
  '씨\u200b발',
  '병신'.normalize('NFD'),
  '이 개새끼야',
  'ㅅㅂ',
  'ㅂㅅㅋㅋ',
  '틀딱은 빠져',
  'You RETARD',
  'go kill yourself',
];

it.each(ORDINARY_TEXTS)('passes %s', (text) => {
  expect(findContentViolation(text)).toBeNull();
});

it.each(ABUSIVE_TEXTS)('catches the slur in %s', (text) => {
  expect(findContentViolation(text)).toBe('moderation.errors.abusiveLanguage');
});

it.each(['토토 사이트 첫충 30%', '원금 100% 보장 리딩방', '고수익알바 모집', 'Best online casino'])(
  'catches the spam in %s',
  (text) => {
    expect(findContentViolation(text)).toBe('moderation.errors.spam');
  },
);

it('allows five links and no more', () => {
  expect(findContentViolation('https://example.com '.repeat(5))).toBeNull();
  expect(findContentViolation('https://example.com '.repeat(6))).toBe(
    'moderation.errors.tooManyLinks',
  );
});

it('catches a slur whatever ordinary text surrounds it', () => {
  const ordinaryText = fc.constantFrom(...ORDINARY_TEXTS);
  fc.assert(
    fc.property(ordinaryText, fc.constantFrom(...ABUSIVE_TEXTS), ordinaryText, (...parts) => {
      expect(findContentViolation(parts.join(' '))).toBe('moderation.errors.abusiveLanguage');
    }),
    { seed: 7 },
  );
});

it("reports a violation as the field's message", () => {
  const result = applyContentFilter(createRequiredTextSchema(100)).safeParse('바카라');
  expect(result.error?.issues).toMatchObject([{ message: 'moderation.errors.spam' }]);
});
