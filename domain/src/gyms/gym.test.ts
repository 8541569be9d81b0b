import { gymFormSchema } from './gym';

function parseCoordinates(coordinates: string) {
  return gymFormSchema.safeParse({
    name: '강남복싱',
    neighbourhood: '역삼동',
    address: '논현로 1',
    coordinates,
  });
}

it.each(['37.4979, 127.0276', ' 37.4979 127.0276 '])('reads the coordinates "%s"', (text) => {
  expect(parseCoordinates(text).data?.coordinates).toEqual({ lat: 37.4979, lng: 127.0276 });
});

it('refuses a longitude before the latitude', () => {
  expect(parseCoordinates('127.0276, 37.4979').error?.issues[0]?.message).toBe(
    'gyms.errors.coordinatesOutsideKorea',
  );
});

it.each(['', '37.4979', '서울'])('refuses "%s" as coordinates', (text) => {
  expect(parseCoordinates(text).error?.issues[0]?.message).toBe('gyms.errors.coordinatesFormat');
});
