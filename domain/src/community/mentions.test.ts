import fc from 'fast-check';
import {
  completeMention,
  ensureMention,
  findMentionRanges,
  findMentions,
  getTypedMention,
  listMentionCandidates,
} from './mentions';

describe('findMentions', () => {
  it.each([
    ['@철수님 안녕하세요', ['철수'], ['철수']],
    ['@철수님 안녕하세요', ['철수', '철수님'], ['철수님']],
    ['@철수한테 물어보세요', ['철수'], ['철수']],
    ['@김철수 안녕하세요', ['김철'], []],
    ['고마워요@철수', ['철수'], ['철수']],
    ['@JabKing님도 오세요', ['jabking'], ['jabking']],
    ['@jabking2', ['jabking'], []],
    ['@철수 @영희, @철수!', ['영희', '철수'], ['철수', '영희']],
    ['@철수'.normalize('NFD'), ['철수'], ['철수']],
    ['＠철수', ['철수'], ['철수']],
  ])('in %j with the members %j finds %j', (text, nicknames, expected) => {
    expect(findMentions(text, nicknames)).toEqual(expected);
  });

  it.each(['jab@naver.com', '홍길동@naver.com', 'jab+@naver.co.kr', 'youtube.com/@naver'])(
    'finds nobody in the address %j',
    (text) => {
      expect(findMentions(text, ['naver'])).toEqual([]);
    },
  );

  it('keeps the first 10 members', () => {
    const nicknames = Array.from({ length: 12 }, (_, index) => `boxer${index}`);
    const text = nicknames.map((nickname) => `@${nickname}`).join(' ');
    expect(findMentions(text, nicknames)).toEqual(nicknames.slice(0, 10));
  });

  it('finds the same members among the candidates as among all members', () => {
    const nicknames = ['철수', '철수님', 'ab', 'ab철수'];
    const parts = fc.array(fc.constantFrom('@', ' ', '철수', '님', 'ab', '.'), { maxLength: 20 });
    fc.assert(
      fc.property(parts, (textParts) => {
        const text = textParts.join('');
        const candidates = nicknames.filter((name) => listMentionCandidates(text).includes(name));
        expect(findMentions(text, candidates)).toEqual(findMentions(text, nicknames));
      }),
      { seed: 1 },
    );
  });
});

it('leaves the particle outside the range of a mention', () => {
  expect(findMentionRanges('네 @철수님', ['철수'])).toEqual([
    { start: 2, end: 5, nickname: '철수' },
  ]);
});

it.each([
  ['맞아요', '@철수 맞아요'],
  ['맞아요 @철수님', '맞아요 @철수님'],
])('ensureMention turns %j into %j', (text, expected) => {
  expect(ensureMention(text, '철수')).toBe(expected);
});

describe('getTypedMention', () => {
  it.each([
    ['안녕 @', ''],
    ['안녕 @김ㅂ', '김ㅂ'],
    ['@철수 안녕', null],
    ['jab@na', null],
  ])('at the end of %j is %j', (text, expected) => {
    expect(getTypedMention(text, text.length)).toBe(expected);
  });
});

describe('completeMention', () => {
  it('replaces the typed part and adds a space', () => {
    expect(completeMention('@고양', 3, '고양이')).toEqual({ text: '@고양이 ', cursorIndex: 5 });
  });

  it('keeps the text after the cursor, with one space between', () => {
    expect(completeMention('네 @고ㅇ 맞아요', 5, '고양이').text).toBe('네 @고양이 맞아요');
  });
});
