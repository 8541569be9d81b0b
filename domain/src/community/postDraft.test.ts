import { createPostFormSchema, type PostDraft } from './postDraft';

const TODAY = '2027-03-10';
const DRAFT: PostDraft = {
  postId: 'post',
  board: 'gear',
  title: '글러브',
  body: '추천해 주세요',
  photos: [],
  videoLink: '',
  regionCode: null,
  poll: null,
};

function parseDraft(changes: Partial<PostDraft>) {
  return createPostFormSchema(TODAY).safeParse({ ...DRAFT, ...changes });
}

function createPoll(texts: string[], endDate = TODAY) {
  return { options: texts.map((text) => ({ text })), endDate };
}

it.each<[string, Partial<PostDraft>, string]>([
  ['no board', { board: null }, 'community.errors.board'],
  ['a title of spaces', { title: '   ' }, 'common.errors.required'],
  ['a title of 101 characters', { title: '가'.repeat(101) }, 'common.errors.tooLong'],
  ['a title of 51 emoji', { title: '🥊'.repeat(51) }, 'common.errors.tooLong'],
  ['a body of 5,001 characters', { body: '가나'.repeat(2500) + '다' }, 'common.errors.tooLong'],
  ['spam', { body: 'online casino' }, 'moderation.errors.spam'],
  ['a link without a video', { videoLink: 'youtube.com' }, 'community.errors.invalidVideoLink'],
  ['a blank option', { poll: createPoll(['12oz', ' ']) }, 'common.errors.required'],
  ['a repeated option', { poll: createPoll(['a', 'a ']) }, 'community.errors.duplicateOption'],
  [
    'a past end date',
    { poll: createPoll(['a', 'b'], '2027-03-09') },
    'community.errors.pollEndDate',
  ],
])('refuses %s', (_description, changes, reason) => {
  expect(parseDraft(changes).error?.issues[0]?.message).toBe(reason);
});

it('counts and stores decomposed Hangul as whole syllables', () => {
  const title = '복싱'.repeat(50);
  expect(parseDraft({ title: title.normalize('NFD') }).data?.title).toBe(title);
});

it('keeps markup as text', () => {
  expect(parseDraft({ body: '<b>잽</b> & 훅' }).data?.body).toBe('<b>잽</b> & 훅');
});
