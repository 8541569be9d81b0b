match /tournaments/{tournamentId} {
  allow read: if true;
}

match /tournaments/{tournamentId}/bouts/{boutId} {
  allow read: if true;
}

match /users/{uid}/favoriteTournaments/{tournamentId} {
  allow read, delete: if isUser(uid);
  allow create, update: if isUser(uid) && isActiveMember()
    && hasExactFields(request.resource.data, ['tournamentId', 'createdAt'])
    && request.resource.data.tournamentId == tournamentId
    && request.resource.data.createdAt == request.time
    && exists(/databases/$(database)/documents/tournaments/$(tournamentId));
}

match /users/{uid}/boutClaims/{tournamentId} {
  allow read, delete: if isUser(uid);
  allow create, update: if isUser(uid) && isActiveMember()
    && hasExactFields(request.resource.data, ['entrantId'])
    && request.resource.data.entrantId.matches('[A-Za-z0-9_-]{1,200}')
    && exists(/databases/$(database)/documents/tournaments/$(tournamentId));
}
