match /gyms/{gymId} {
  allow read: if true;
}

match /gyms/{gymId}/notices/{noticeId} {
  allow read: if true;
}

match /gyms/{gymId}/classSlots/{slotId} {
  allow read: if true;
}

// Leaving is a callable: it must clear the profile's gymIds in the same transaction.
match /gyms/{gymId}/memberships/{uid} {
  function isNewMembership(membership) {
    return hasExactFields(membership, ['userId', 'gymId', 'status', 'createdAt', 'decidedAt'])
      && membership.userId == uid
      && membership.gymId == gymId
      && membership.status == 'pending'
      && membership.createdAt == request.time
      && membership.decidedAt == null;
  }

  allow get: if isUser(uid);
  allow read: if isCoachOfGym(gymId) || (isMember() && resource.data.status == 'verified');
  allow create: if isUser(uid) && isActiveMember()
    && exists(/databases/$(database)/documents/gyms/$(gymId))
    && isNewMembership(request.resource.data);
}

match /{path=**}/memberships/{uid} {
  allow list: if isUser(resource.data.userId);
}

match /gyms/{gymId}/memberships/{uid}/private/application {
  allow get: if isUser(uid) || isCoachOfGym(gymId);
  allow create, update: if isUser(uid) && isActiveMember()
    && getAfter(/databases/$(database)/documents/gyms/$(gymId)/memberships/$(uid)).data.status
      == 'pending'
    && hasExactFields(request.resource.data, ['realName', 'note'])
    && isRequiredText(request.resource.data.realName, 30)
    && isOptionalText(request.resource.data.note, 200);
}

function isNewOperatorRequest(data, contentFields) {
  return isActiveMember()
    && hasExactFields(data, contentFields.concat(['userId', 'status', 'rejectionReason', 'createdAt']))
    && isUser(data.userId)
    && data.status == 'pending'
    && data.rejectionReason == ''
    && data.createdAt == request.time;
}

// A retry first reads the document to learn whether the earlier attempt created it.
function isMissingDocumentCheck() {
  return isSignedIn() && resource == null;
}

match /gymRequests/{requestId} {
  allow get: if isMissingDocumentCheck();
  allow read: if isUser(resource.data.userId) || isOperator();
  allow create: if isNewOperatorRequest(request.resource.data, ['name', 'neighbourhood', 'address'])
    && isRequiredText(request.resource.data.name, 40)
    && isRequiredText(request.resource.data.neighbourhood, 40)
    && isOptionalText(request.resource.data.address, 100);
}

match /coachApplications/{applicationId} {
  allow get: if isMissingDocumentCheck();
  allow read: if isUser(resource.data.userId) || isOperator();
  allow create: if isNewOperatorRequest(request.resource.data, ['gymId', 'note', 'proofPhotoKey'])
    && request.resource.data.gymId.matches('[A-Za-z0-9_-]{1,200}')
    && exists(/databases/$(database)/documents/gyms/$(request.resource.data.gymId))
    && isOptionalText(request.resource.data.note, 200)
    && isOwnMediaKey(request.resource.data.proofPhotoKey);
}

match /trainingEntries/{entryId}/feedback/{feedbackId} {
  function getFeedbackEntry() {
    return get(/databases/$(database)/documents/trainingEntries/$(entryId)).data;
  }

  function isEntryInCoachScope(entry) {
    return entry.visibility in ['coaches', 'followers']
      && !isUser(entry.userId)
      && isCoachOfMember(entry.userId)
      && !hasBlockWith(entry.userId);
  }

  allow get: if isMissingDocumentCheck();
  allow read: if isUser(resource.data.coachId) || isUser(getFeedbackEntry().userId);
  allow create: if isEntryInCoachScope(getFeedbackEntry())
    && hasExactFields(request.resource.data, ['coachId', 'body', 'createdAt'])
    && isUser(request.resource.data.coachId)
    && isRequiredText(request.resource.data.body, 1000)
    && request.resource.data.createdAt == request.time;
  allow delete: if isUser(resource.data.coachId);
}
