export const FIGHT_RESULT = {
  tournamentName: 'Hangang Cup',
  date: '2026-11-08',
  weightClass: '-65kg',
  outcome: 'win',
  method: 'KO',
  opponentName: '',
};

export const ALBUM_VIDEO = { kind: 'video', youtubeId: 'M7lc1UVf-VE', createdAt: new Date() };

export function createAlbumPhoto(uid: string) {
  const photoKey = `${uid}/${'a'.repeat(32)}`;
  return { kind: 'photo', photoKey, thumbnailKey: photoKey, createdAt: new Date() };
}

export function createFollowDocument(
  followerId: string,
  followeeId: string,
  createdAt = Date.now(),
) {
  return { followerId, followeeId, createdAt: new Date(createdAt) };
}
