match /conversations/{conversationId} {
  // The id authorizes, because a new conversation has no document until the server writes it.
  function getParticipantIds() {
    return conversationId.split('_');
  }

  function isParticipant() {
    return isSignedIn()
      && getParticipantIds().size() == 2
      && getParticipantIds()[0] < getParticipantIds()[1]
      && request.auth.uid in getParticipantIds();
  }

  function getRecipientId() {
    return getParticipantIds().removeAll([request.auth.uid])[0];
  }

  // A head coach is always reachable, because "Message gym" writes to them.
  function acceptsMessages(uid) {
    return exists(getUserPath(uid))
      && !hasBlockWith(uid)
      && (exists(/databases/$(database)/documents/conversations/$(conversationId))
        || getProfile(uid).coachedGymIds.size() > 0
        || isCoachOfMember(uid)
        || isFollowing(uid, request.auth.uid)
        || get(/databases/$(database)/documents/users/$(uid)/private/settings)
          .data.messagePolicy == 'everyone');
  }

  function isValidMessage(message) {
    return hasExactFields(message, ['senderId', 'text', 'photoKey', 'createdAt'])
      && message.senderId == request.auth.uid
      && message.createdAt == request.time
      && (message.photoKey == null
        ? isRequiredText(message.text, 1000)
        : (isOwnMediaKey(message.photoKey) && message.text == ''));
  }

  allow get: if isParticipant();
  allow list: if isSignedIn()
    && (request.auth.uid in resource.data.memberIds
      || request.auth.uid in resource.data.unreadMemberIds);

  match /messages/{messageId} {
    allow read: if isParticipant();
    allow create: if isParticipant() && isActiveMember()
      && isValidMessage(request.resource.data)
      && updatesRateLimit('message')
      && acceptsMessages(getRecipientId());
  }

  match /readMarkers/{uid} {
    allow read: if isParticipant();
    allow create, update: if isParticipant() && isUser(uid) && isMember()
      && hasExactFields(request.resource.data, ['readAt'])
      && request.resource.data.readAt is timestamp
      && request.resource.data.readAt <= request.time
      && (resource == null || request.resource.data.readAt >= resource.data.readAt);
  }
}
