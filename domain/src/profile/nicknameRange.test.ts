import { getNicknameRange } from './nicknameRange';

function isInRange(prefix: string, nickname: string) {
  const { start, end } = getNicknameRange(prefix);
  return start <= nickname && nickname <= end;
}

it.each(['ㅅ', '새', '새ㅂ', '새벼', '새벽', '새벽ㅈ', '새벽잽'])(
  'covers 새벽잽 with %s',
  (prefix) => {
    expect(isInRange(prefix, '새벽잽')).toBe(true);
  },
);

it.each(['ㅂ', '새ㅁ', '새버', '새별', '벽'])('excludes 새벽잽 with %s', (prefix) => {
  expect(isInRange(prefix, '새벽잽')).toBe(false);
});

it('treats Latin letters as a plain prefix', () => {
  expect(['boxerkim', 'boy'].filter((nickname) => isInRange('box', nickname))).toEqual([
    'boxerkim',
  ]);
});
