const SHORT_LINK = String.raw`(?:www\.)?youtu\.be/`;
const HOST = String.raw`(?:(?:www\.|m\.|music\.)?youtube\.com|(?:www\.)?youtube-nocookie\.com)`;
const PATH = String.raw`(?:(?:shorts|live|embed|v|e)/|watch/?\?(?:[^\s#]*?&)?v=)`;
/** The lookbehind requires the link to start a word, so that the host matches exactly. */
const VIDEO_LINK_PATTERN = new RegExp(
  String.raw`(?<![\w.@/=-])(?:https?://|//)?(?:${SHORT_LINK}|${HOST}/${PATH})([\w-]{11})(?![\w-])`,
  'i',
);
/** Embed paths that have the length of a video id. */
const RESERVED_IDS = ['videoseries', 'live_stream'];

/** Returns the id of the first YouTube video link in `text`, or null if it has none. */
export function parseYouTubeId(text: string): string | null {
  const youtubeId = VIDEO_LINK_PATTERN.exec(text)?.[1];
  return youtubeId === undefined || RESERVED_IDS.includes(youtubeId) ? null : youtubeId;
}
