// A deleted entry or routine is replaced by a final tombstone, which other devices pull.

function isLiveTrainingDocument() {
  return resource == null || !('deleted' in resource.data);
}

// createdAt comes from the device and has no bound: a wrong clock must not refuse a workout.
function keepsTrainingCreationTime() {
  return request.resource.data.createdAt is timestamp
    && (resource == null || request.resource.data.createdAt == resource.data.createdAt);
}

match /trainingEntries/{entryId} {
  function isValidEntry(entry) {
    return hasExactFields(entry, ['userId', 'date', 'durationMin', 'rows', 'sparringRounds',
        'notes', 'photoKeys', 'visibility', 'createdAt', 'updatedAt'])
      && isCalendarDate(entry.date)
      && isIntegerInRange(entry.durationMin, 1, 600)
      && entry.rows is list && entry.rows.size() <= 20
      && isIntegerInRange(entry.sparringRounds, 0, 99)
      && isOptionalText(entry.notes, 2000)
      && isOwnMediaKeyList(entry.photoKeys, 5)
      && entry.visibility in ['private', 'coaches', 'followers']
      && keepsTrainingCreationTime();
  }

  function isEntryTombstone(entry) {
    return hasExactFields(entry, ['userId', 'deleted', 'visibility', 'updatedAt'])
      && entry.deleted == true
      && entry.visibility == 'private';
  }

  // The follower's branch comes first and costs one lookup, so that a query can name 8 authors.
  function isSharedWithReader(entry) {
    return (entry.visibility == 'followers' && isFollowing(request.auth.uid, entry.userId))
      || (entry.visibility in ['coaches', 'followers']
        && isCoachOfMember(entry.userId) && !hasBlockWith(entry.userId));
  }

  allow read: if isSignedIn()
    && (isUser(resource.data.userId) || isSharedWithReader(resource.data));
  allow create, update: if isUser(request.resource.data.userId)
    && (resource == null || isUser(resource.data.userId))
    && (request.resource.data.visibility == 'private' ? isMember() : isActiveMember())
    && isLiveTrainingDocument()
    && request.resource.data.updatedAt == request.time
    && (isEntryTombstone(request.resource.data) || isValidEntry(request.resource.data));
}

match /users/{uid}/routines/{routineId} {
  function isValidRoutine(routine) {
    return hasExactFields(routine, ['name', 'items', 'createdAt', 'updatedAt'])
      && isRequiredText(routine.name, 30)
      && routine.items is list && isIntegerInRange(routine.items.size(), 1, 20)
      && keepsTrainingCreationTime();
  }

  function isRoutineTombstone(routine) {
    return hasExactFields(routine, ['deleted', 'updatedAt']) && routine.deleted == true;
  }

  allow read: if isUser(uid);
  allow create, update: if isUser(uid) && isMember()
    && isLiveTrainingDocument()
    && request.resource.data.updatedAt == request.time
    && (isRoutineTombstone(request.resource.data) || isValidRoutine(request.resource.data));
}

match /users/{uid}/badges/{code} {
  allow read: if true;
  allow create: if isUser(uid) && isMember()
    && code in ['streak7', 'streak30', 'weeks4', 'weeks12']
    && hasExactFields(request.resource.data, ['earnedAt'])
    && request.resource.data.earnedAt == request.time;
}
