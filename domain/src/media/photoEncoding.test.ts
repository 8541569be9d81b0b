import { fitSize, getCenterSquare } from './photoEncoding';

describe('fitSize', () => {
  it('scales the longer edge down to the limit', () => {
    expect(fitSize({ width: 3000, height: 4000 }, 1600)).toEqual({ width: 1200, height: 1600 });
  });

  it('does not enlarge a small photo', () => {
    expect(fitSize({ width: 640, height: 480 }, 1600)).toEqual({ width: 640, height: 480 });
  });

  it('keeps at least one pixel on the shorter edge', () => {
    expect(fitSize({ width: 10_000, height: 1 }, 1600)).toEqual({ width: 1600, height: 1 });
  });
});

it('crops the largest centred square', () => {
  expect(getCenterSquare({ width: 401, height: 300 })).toEqual({
    originX: 50,
    originY: 0,
    width: 300,
    height: 300,
  });
});
