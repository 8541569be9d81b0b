match /users/{uid}/following/{followeeId} {
  function isValidFollow(follow) {
    return hasExactFields(follow, ['followerId', 'followeeId', 'createdAt'])
      && follow.followerId == uid
      && follow.followeeId == followeeId
      && follow.createdAt == request.time;
  }

  // An update is a retried follow whose first attempt was stored. The count lags behind the
  // writes, so a Function removes any follow that exceeds the cap meanwhile.
  allow create, update: if isUser(uid) && isActiveMember()
    && followeeId != uid
    && exists(getUserPath(followeeId))
    && !hasBlockWith(followeeId)
    && (resource != null || getProfile(uid).followingCount < 300)
    && isValidFollow(request.resource.data);
  allow delete: if isUser(uid);
}

match /{path=**}/following/{followeeId} {
  allow read: if isMember();
}

match /users/{uid}/fightResults/{resultId} {
  function isValidFightResult(result) {
    return hasExactFields(result,
        ['tournamentName', 'date', 'weightClass', 'outcome', 'method', 'opponentName'])
      && isRequiredText(result.tournamentName, 100)
      && isCalendarDate(result.date)
      && isRequiredText(result.weightClass, 40)
      && result.outcome in ['win', 'loss', 'draw']
      && result.method in ['decision', 'KO', 'RSC', 'ABD', 'DSQ', 'walkover']
      && (result.outcome != 'draw' || result.method == 'decision')
      && isOptionalText(result.opponentName, 40);
  }

  allow read: if true;
  allow create, update: if isUser(uid) && isActiveMember()
    && isValidFightResult(request.resource.data);
  allow delete: if isUser(uid);
}

match /users/{uid}/albumItems/{itemId} {
  function isValidAlbumPhoto(item) {
    return hasExactFields(item, ['kind', 'photoKey', 'thumbnailKey', 'createdAt'])
      && item.kind == 'photo'
      && isOwnMediaKey(item.photoKey)
      && isOwnMediaKey(item.thumbnailKey);
  }

  function isValidAlbumVideo(item) {
    return hasExactFields(item, ['kind', 'youtubeId', 'createdAt'])
      && item.kind == 'video'
      && isYouTubeId(item.youtubeId);
  }

  allow read: if isUser(uid) || resource.data.kind == 'photo' || !isInTournamentMode(uid);
  // An update is a retried addition whose first attempt was stored.
  allow create, update: if isUser(uid) && isActiveMember()
    && request.resource.data.createdAt == request.time
    && (isValidAlbumPhoto(request.resource.data) || isValidAlbumVideo(request.resource.data));
  allow delete: if isUser(uid);
}

match /users/{uid}/private/tournamentMode {
  allow get, delete: if isUser(uid);
  allow create, update: if isUser(uid) && isMember()
    && hasExactFields(request.resource.data, ['expiresAt'])
    && request.resource.data.expiresAt is timestamp
    && request.resource.data.expiresAt > request.time;
}
