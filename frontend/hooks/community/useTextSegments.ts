import { findMentionRanges } from '@onetwo/domain/community/mentions';
import { find as findLinks } from 'linkifyjs';
import { useProfiles } from '../account/useProfiles';

export type TextTarget = { kind: 'member'; userId: string } | { kind: 'link'; url: string };

interface TargetRange {
  start: number;
  end: number;
  target: TextTarget;
}

interface TextSegment {
  text: string;
  target: TextTarget | null;
}

/** Most texts have no link, and linkify builds its table of top-level domains on first use. */
const POSSIBLE_LINK = /\S\.\S|:\/\//;

function findLinkRanges(text: string): TargetRange[] {
  if (!POSSIBLE_LINK.test(text)) return [];
  return findLinks(text, 'url', { defaultProtocol: 'https' })
    .filter(({ href }) => /^https?:/i.test(href))
    .map(({ start, end, href }) => ({ start, end, target: { kind: 'link', url: href } }));
}

function splitText(text: string, ranges: TargetRange[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let index = 0;
  for (const { start, end, target } of ranges.sort((first, second) => first.start - second.start)) {
    if (start < index) continue;
    segments.push({ text: text.slice(index, start), target: null });
    segments.push({ text: text.slice(start, end), target });
    index = end;
  }
  return [...segments, { text: text.slice(index), target: null }];
}

/** Splits `text` into plain runs, web links and mentions of the members in `mentionedUserIds`. */
export function useTextSegments(text: string, mentionedUserIds: string[]): TextSegment[] {
  const profiles = useProfiles(mentionedUserIds);
  const uidsByNickname = new Map(profiles.map(({ nickname, id }) => [nickname, id]));
  const mentionRanges = findMentionRanges(text, [...uidsByNickname.keys()]).flatMap(
    ({ start, end, nickname }): TargetRange[] => {
      const userId = uidsByNickname.get(nickname);
      return userId ? [{ start, end, target: { kind: 'member', userId } }] : [];
    },
  );
  return splitText(text, [...mentionRanges, ...findLinkRanges(text)]);
}
