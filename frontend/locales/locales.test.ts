import { execFileSync } from 'node:child_process';
import { en } from './en';
import { ko } from './ko';

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

const koreanMessages = flattenMessages(ko);
const englishMessages = flattenMessages(en);
// Korean has no singular form.
const englishGeneralMessages = englishMessages.filter(([key]) => !key.endsWith('_one'));

function listKeys(messages: [string, string][]) {
  return messages.map(([key]) => key).sort();
}

it('translates every key into both languages', () => {
  expect(listKeys(englishGeneralMessages)).toEqual(listKeys(koreanMessages));
});

it('has an English singular for every plural', () => {
  const keys = listKeys(englishMessages);
  const pluralsWithoutSingular = keys.filter(
    (key) => key.endsWith('_other') && !keys.includes(key.replace(/_other$/, '_one')),
  );
  expect(pluralsWithoutSingular).toEqual([]);
});

it('has no empty translation', () => {
  expect([...koreanMessages, ...englishMessages].filter(([, text]) => text === '')).toEqual([]);
});

it('translates every error reason in the source', () => {
  const reasons = execFileSync(
    'git',
    ['grep', '--untracked', '-ohE', "'[a-z]+\\.errors\\.[A-Za-z]+'", '--', ':/*.ts', ':/*.tsx'],
    { encoding: 'utf8' },
  ).match(/[\w.]+/g)!;
  const keys = listKeys(koreanMessages).map((key) => key.replace(/_other$/, ''));
  expect([...new Set(reasons)].filter((reason) => !keys.includes(reason))).toEqual([]);
});
