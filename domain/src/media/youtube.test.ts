import { parseYouTubeId } from './youtube';

const ID = 'aB3_x-9Zq0K';

it.each([
  `https://youtu.be/${ID}?si=Zk1`,
  `youtube.com/watch?v=${ID}`,
  `https://m.youtube.com/watch?feature=share&list=PL1&v=${ID}#t=20`,
  `https://music.youtube.com/watch?v=${ID}`,
  `https://www.youtube.com/shorts/${ID}`,
  `https://www.youtube.com/live/${ID}?feature=share`,
  `https://www.youtube-nocookie.com/embed/${ID}`,
  `HTTPS://YOUTU.BE/${ID}`,
  `  잽 연습 영상 https://youtu.be/${ID} 보세요\n`,
])('finds the id in %j', (text) => {
  expect(parseYouTubeId(text)).toBe(ID);
});

it.each([
  '',
  ID,
  `https://youtu.be/${ID}x`,
  `https://youtu.be/${ID.slice(1)}`,
  `https://notyoutube.com/watch?v=${ID}`,
  `https://youtube.com.example.org/watch?v=${ID}`,
  `https://example.org/youtu.be/${ID}`,
  `https://www.youtube.com/watch?dev=${ID}`,
  'https://www.youtube.com/embed/live_stream?channel=UC1',
  'https://www.youtube.com/@boxingcoach',
])('finds no id in %j', (text) => {
  expect(parseYouTubeId(text)).toBeNull();
});
