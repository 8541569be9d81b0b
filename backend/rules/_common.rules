// Shared conditions. Every get() and exists() counts toward the limit of 10 lookups a request.

function isSignedIn() {
  return request.auth != null;
}

function isUser(uid) {
  return isSignedIn() && request.auth.uid == uid;
}

function getUserPath(uid) {
  return /databases/$(database)/documents/users/$(uid);
}

function getProfile(uid) {
  return get(getUserPath(uid)).data;
}

// A signed-in user without a profile has a guest's rights.
function isMember() {
  return isSignedIn() && exists(getUserPath(request.auth.uid));
}

function isActiveMember() {
  return isSignedIn() && getProfile(request.auth.uid).suspended == false;
}

function isOperator() {
  return isActiveMember() && 'operator' in getProfile(request.auth.uid).roles;
}

function isCoachOfGym(gymId) {
  return isActiveMember() && gymId in getProfile(request.auth.uid).coachedGymIds;
}

function isCoachOfMember(uid) {
  return isActiveMember()
    && getProfile(request.auth.uid).coachedGymIds.hasAny(getProfile(uid).gymIds);
}

function isFollowing(followerId, followeeId) {
  return exists(/databases/$(database)/documents/users/$(followerId)/following/$(followeeId));
}

function hasBlockWith(uid) {
  return exists(/databases/$(database)/documents/users/$(uid)/blocks/$(request.auth.uid))
    || exists(/databases/$(database)/documents/users/$(request.auth.uid)/blocks/$(uid));
}

function isInTournamentMode(uid) {
  let path = /databases/$(database)/documents/users/$(uid)/private/tournamentMode;
  return exists(path) && get(path).data.expiresAt > request.time;
}

function hasExactFields(data, fields) {
  return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
}

function changesOnly(fields) {
  return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
}

function isOptionalText(value, maxLength) {
  return value is string && value.size() <= maxLength;
}

function isRequiredText(value, maxLength) {
  return isOptionalText(value, maxLength) && value.trim().size() > 0;
}

function isIntegerInRange(value, min, max) {
  return value is int && value >= min && value <= max;
}

function isCalendarDate(value) {
  return value is string && value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}');
}

function isRegionCode(value) {
  return value == null || (value is string && value.matches('[0-9]{5}'));
}

function isYouTubeId(value) {
  return value is string && value.matches('[A-Za-z0-9_-]{11}');
}

function isOwnMediaKey(value) {
  return value is string && value.matches(request.auth.uid + '/[0-9a-f]{32}');
}

// One expression for the whole list: a check of each element would reach the expression limit.
function isOwnMediaKeyList(values, maxCount) {
  return values is list && values.size() <= maxCount
    && (values.size() == 0
      || (values.join(',') + ',').matches(
        '(' + request.auth.uid + '/[0-9a-f]{32},){' + string(values.size()) + '}'));
}

// The batch must also set the action's rateLimits document, whose own rule checks the interval.
function updatesRateLimit(action) {
  return getAfter(/databases/$(database)/documents/users/$(request.auth.uid)/rateLimits/$(action))
    .data.writtenAt == request.time;
}

match /users/{uid}/rateLimits/{action} {
  function getIntervalsMs() {
    return {'post': 5000, 'comment': 1000, 'message': 250, 'report': 1000};
  }

  allow get: if isUser(uid);
  allow create, update: if isUser(uid) && isActiveMember()
    && action in getIntervalsMs()
    && hasExactFields(request.resource.data, ['writtenAt'])
    && request.resource.data.writtenAt == request.time
    && (resource == null
      || request.time >= resource.data.writtenAt + duration.value(getIntervalsMs()[action], 'ms'));
}
