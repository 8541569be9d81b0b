rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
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

    // The pattern lists the invisible characters of domain/src/common/text.ts. trim() knows only ASCII.
    function isRequiredText(value, maxLength) {
      return isOptionalText(value, maxLength)
        && !value.matches('[\\p{Z}\\p{Cc}\\p{Cf}\\x{115F}\\x{1160}\\x{2800}\\x{3164}\\x{FFA0}]*');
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

    // ---- Accounts ----

    match /users/{uid} {
      allow get: if true;
      allow list: if isMember();
      allow update: if isUser(uid) && isActiveMember()
        && changesOnly(['bio', 'avatarKey'])
        && isOptionalText(request.resource.data.bio, 150)
        && (request.resource.data.avatarKey == null || isOwnMediaKey(request.resource.data.avatarKey));
    }

    match /users/{uid}/private/account {
      allow get: if isUser(uid);
    }

    match /users/{uid}/private/settings {
      function isValidToggles(toggles) {
        return hasExactFields(toggles, ['comments', 'follows', 'messages', 'gym', 'tournaments'])
          && toggles.values().hasOnly([true, false]);
      }

      function isValidSettings(settings) {
        return hasExactFields(settings,
            ['regionCode', 'textScale', 'theme', 'locale', 'weeklyGoal', 'messagePolicy', 'notifications'])
          && isRegionCode(settings.regionCode)
          && settings.textScale in ['standard', 'large', 'extraLarge']
          && settings.theme in ['system', 'light', 'dark']
          && settings.locale in ['ko', 'en']
          && isIntegerInRange(settings.weeklyGoal, 1, 7)
          && settings.messagePolicy in ['everyone', 'restricted']
          && isValidToggles(settings.notifications);
      }

      allow get: if isUser(uid);
      allow update: if isUser(uid) && isValidSettings(request.resource.data);
    }

    // ---- Profiles ----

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

    // ---- Community ----

    function getPostPath(postId) {
      return /databases/$(database)/documents/posts/$(postId);
    }

    function getCommentPath(postId, commentId) {
      return /databases/$(database)/documents/posts/$(postId)/comments/$(commentId);
    }

    function canReadPost(post) {
      return post.status == 'visible' || isUser(post.authorId) || isOperator();
    }

    // `authorId` is null once the author has deleted the account.
    function canRespondTo(content) {
      return content.status == 'visible'
        && (content.authorId == null || !hasBlockWith(content.authorId));
    }

    match /posts/{postId} {
      function getContentFields() {
        return ['board', 'title', 'body', 'photoKeys', 'thumbnailKey', 'hasVideo', 'regionCode'];
      }

      function hasValidContent(post) {
        return post.board in ['beginner', 'technique', 'sparring', 'gear', 'diet', 'tournament']
          && isRequiredText(post.title, 100)
          && isRequiredText(post.body, 5000)
          && isOwnMediaKeyList(post.photoKeys, 10)
          && (post.thumbnailKey == null || isOwnMediaKey(post.thumbnailKey))
          && post.hasVideo is bool
          && isRegionCode(post.regionCode);
      }

      function isValidPollOption(options, index) {
        return options.size() <= index || isRequiredText(options[index], 40);
      }

      // The app offers 30 days; the margin covers the rest of the last day and a wrong device clock.
      function isValidPoll(poll) {
        return hasExactFields(poll, ['options', 'endsAt'])
          && poll.options is list && poll.options.size() >= 2 && poll.options.size() <= 6
          && isValidPollOption(poll.options, 0) && isValidPollOption(poll.options, 1)
          && isValidPollOption(poll.options, 2) && isValidPollOption(poll.options, 3)
          && isValidPollOption(poll.options, 4) && isValidPollOption(poll.options, 5)
          && poll.endsAt > request.time && poll.endsAt < request.time + duration.value(33, 'd');
      }

      function isNewPost(post) {
        return hasExactFields(post, getContentFields().concat(['authorId', 'poll', 'pollVoteCounts',
            'mentions', 'searchTokens', 'likeCount', 'commentCount', 'score', 'status', 'revision',
            'createdAt']))
          && isUser(post.authorId)
          && (post.poll == null || isValidPoll(post.poll))
          && post.pollVoteCounts == [] && post.mentions == [] && post.searchTokens == []
          && post.likeCount == 0 && post.commentCount == 0 && post.score == 0
          && post.status == 'visible' && post.revision == 0
          && post.createdAt == request.time;
      }

      allow read: if canReadPost(resource.data);
      allow create: if isActiveMember() && isNewPost(request.resource.data)
        && hasValidContent(request.resource.data) && updatesRateLimit('post');
      allow update: if isUser(resource.data.authorId) && isActiveMember()
        && resource.data.status == 'visible'
        && changesOnly(getContentFields().concat(['revision']))
        && request.resource.data.revision == resource.data.revision + 1
        && hasValidContent(request.resource.data);
    }

    match /posts/{postId}/attachments/video {
      function canWatchVideo(post) {
        return isUser(post.authorId)
          || (canReadPost(post) && (post.authorId == null || !isInTournamentMode(post.authorId)));
      }

      // A video changes only with its post's revision, so that a new video can be reported anew.
      function isWrittenWithPost() {
        let post = getAfter(getPostPath(postId)).data;
        return isUser(post.authorId)
          && post.hasVideo == (request.method != 'delete')
          && (!exists(getPostPath(postId)) || get(getPostPath(postId)).data.revision != post.revision);
      }

      allow get: if canWatchVideo(get(getPostPath(postId)).data);
      allow create, update: if isWrittenWithPost()
        && hasExactFields(request.resource.data, ['youtubeId'])
        && isYouTubeId(request.resource.data.youtubeId);
      allow delete: if isWrittenWithPost();
    }

    match /posts/{postId}/comments/{commentId} {
      function isValidReply(comment, parent) {
        return parent.parentId == null && canRespondTo(parent)
          && comment.threadCreatedAt == parent.createdAt;
      }

      function isNewComment(comment) {
        return hasExactFields(comment, ['postId', 'parentId', 'authorId', 'body', 'mentions',
            'likeCount', 'status', 'threadCreatedAt', 'createdAt'])
          && comment.postId == postId && isUser(comment.authorId)
          && isRequiredText(comment.body, 1000)
          && comment.mentions == [] && comment.likeCount == 0 && comment.status == 'visible'
          && comment.createdAt == request.time
          && (comment.parentId == null
            ? comment.threadCreatedAt == request.time
            : isValidReply(comment, get(getCommentPath(postId, comment.parentId)).data));
      }

      allow read: if resource.data.status == 'visible' && canReadPost(get(getPostPath(postId)).data);
      allow create: if isActiveMember() && isNewComment(request.resource.data)
        && canRespondTo(get(getPostPath(postId)).data) && updatesRateLimit('comment');
    }

    match /posts/{postId}/pollVotes/{uid} {
      function isValidVote(vote, post) {
        return hasExactFields(vote, ['userId', 'optionIndex', 'createdAt'])
          && vote.userId == uid && vote.createdAt == request.time
          && post.status == 'visible' && request.time < post.poll.endsAt
          && isIntegerInRange(vote.optionIndex, 0, post.poll.options.size() - 1);
      }

      allow get: if isUser(uid);
      allow create: if isUser(uid) && isActiveMember()
        && isValidVote(request.resource.data, get(getPostPath(postId)).data);
    }

    match /users/{uid}/likes/{targetId} {
      // The id is the target's, so one member counts once.
      function isValidLike(like) {
        return hasExactFields(like, ['postId', 'commentId', 'createdAt'])
          && like.createdAt == request.time
          && get(getPostPath(like.postId)).data.status == 'visible'
          && (like.commentId == null
            ? like.postId == targetId
            : like.commentId == targetId
              && get(getCommentPath(like.postId, targetId)).data.status == 'visible');
      }

      allow read: if isUser(uid);
      allow create: if isUser(uid) && isActiveMember() && isValidLike(request.resource.data);
      // A retry writes the same like again.
      allow update: if isUser(uid) && isActiveMember() && changesOnly(['createdAt'])
        && isValidLike(request.resource.data);
      allow delete: if isUser(uid) && isActiveMember();
    }

    // ---- Training ----

    // A deleted entry or routine is replaced by a final tombstone, which other devices pull.

    function isLiveTrainingDocument() {
      return resource == null || !('deleted' in resource.data);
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
          // A wrong clock must not refuse a workout, so a Function corrects a future createdAt.
          && entry.createdAt is timestamp;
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
          && routine.createdAt is timestamp
          && (resource == null || routine.createdAt == resource.data.createdAt);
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

    // ---- Tournaments ----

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

    // ---- Gyms ----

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

    match /gymRequests/{requestId} {
      allow read: if isUser(resource.data.userId) || isOperator();
      allow create: if isNewOperatorRequest(request.resource.data, ['name', 'neighbourhood', 'address'])
        && isRequiredText(request.resource.data.name, 40)
        && isRequiredText(request.resource.data.neighbourhood, 40)
        && isOptionalText(request.resource.data.address, 100);
    }

    match /coachApplications/{applicationId} {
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

      allow read: if isUser(resource.data.coachId) || isUser(getFeedbackEntry().userId);
      allow create: if isEntryInCoachScope(getFeedbackEntry())
        && hasExactFields(request.resource.data, ['coachId', 'entryOwnerId', 'body', 'createdAt'])
        && request.resource.data.entryOwnerId == getFeedbackEntry().userId
        && isUser(request.resource.data.coachId)
        && isRequiredText(request.resource.data.body, 1000)
        && request.resource.data.createdAt == request.time;
      allow delete: if isUser(resource.data.coachId);
    }

    // ---- Messages ----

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

    // ---- Notifications ----

    match /users/{uid}/notifications/{notificationId} {
      allow read: if isUser(uid);
      allow update: if isUser(uid) && changesOnly(['read']) && request.resource.data.read is bool;
    }

    match /users/{uid}/devices/{deviceId} {
      allow read, delete: if isUser(uid);
      allow create, update: if isUser(uid) && isMember()
        && hasExactFields(request.resource.data, ['token', 'platform'])
        && isRequiredText(request.resource.data.token, 1024)
        && request.resource.data.platform in ['ios', 'android'];
    }

    // ---- Moderation ----

    match /users/{uid}/blocks/{blockedId} {
      allow get: if isUser(uid) || isUser(blockedId);
      allow list: if isUser(uid);
      // A suspended member can block too. An update is the retry of a creation.
      allow create, update: if isUser(uid) && isMember()
        && blockedId != uid
        && exists(getUserPath(blockedId))
        && hasExactFields(request.resource.data, ['blockerId', 'blockedId', 'createdAt'])
        && request.resource.data.blockerId == uid
        && request.resource.data.blockedId == blockedId
        && request.resource.data.createdAt == request.time;
      allow delete: if isUser(uid);
    }

    match /{path=**}/blocks/{blockedId} {
      allow list: if isUser(resource.data.blockedId);
    }

    match /reports/{reportId} {
      function getReportId(report) {
        return [request.auth.uid, report.targetType, report.parentId == null ? '' : report.parentId,
          report.targetId, string(report.revision)].join('_');
      }

      function isReportablePost(report) {
        let post = get(/databases/$(database)/documents/posts/$(report.targetId)).data;
        return report.parentId == null && report.ownerId == post.authorId
          && report.revision == post.revision && post.status in ['visible', 'auto_hidden'];
      }

      function isReportableComment(report) {
        let comment = get(
          /databases/$(database)/documents/posts/$(report.parentId)/comments/$(report.targetId)).data;
        return report.ownerId == comment.authorId && comment.status == 'visible';
      }

      function isReportableMessage(report) {
        return request.auth.uid in report.parentId.split('_') && report.ownerId == get(
          /databases/$(database)/documents/conversations/$(report.parentId)/messages/$(report.targetId)
        ).data.senderId;
      }

      function isReportableMember(report) {
        return report.parentId == null && report.ownerId == report.targetId
          && exists(getUserPath(report.targetId));
      }

      function isReportableTarget(report) {
        return report.targetType == 'post' ? isReportablePost(report) : report.revision == 0 && (
          (report.targetType == 'comment' && isReportableComment(report))
          || (report.targetType == 'message' && isReportableMessage(report))
          || (report.targetType == 'user' && isReportableMember(report)));
      }

      function isValidReport(report) {
        return isActiveMember() && updatesRateLimit('report')
          && hasExactFields(report, ['reporterId', 'targetType', 'targetId', 'parentId', 'ownerId',
            'revision', 'reason', 'note', 'status', 'overdue', 'createdAt', 'resolvedAt'])
          && report.reporterId == request.auth.uid
          && report.ownerId != request.auth.uid
          && report.revision is int
          && reportId == getReportId(report)
          && report.reason in ['abuse', 'spam', 'sexual', 'childSafety', 'dangerous', 'privacy',
            'impersonation', 'other']
          && isOptionalText(report.note, 500)
          && report.status == 'open' && report.overdue == false
          && report.createdAt == request.time && report.resolvedAt == null
          && isReportableTarget(report);
      }

      // Authorized from the id, so that a reporter can learn that no such report exists.
      allow get: if isUser(reportId.split('_')[0]) || isOperator();
      allow list: if isOperator();
      allow create: if isValidReport(request.resource.data);
      // A member has no revision, so a resolved report of a member can be filed again.
      allow update: if resource.data.targetType == 'user' && resource.data.status != 'open'
        && isValidReport(request.resource.data);
    }

    match /reports/{reportId}/evidence/content {
      allow get: if isOperator();
    }

    match /moderationActions/{actionId} {
      allow read: if isOperator();
    }

    match /contactRequests/{requestId} {
      allow read: if isUser(resource.data.requesterId) || isOperator();
      // A suspended member can write too. An update is the retry of a creation.
      allow create, update: if isMember()
        && (resource == null || (isUser(resource.data.requesterId) && resource.data.status == 'open'))
        && hasExactFields(request.resource.data,
          ['requesterId', 'topic', 'body', 'status', 'answerText', 'answeredAt', 'createdAt'])
        && request.resource.data.requesterId == request.auth.uid
        && request.resource.data.topic in ['question', 'problem', 'safety', 'appeal', 'suggestion']
        && isRequiredText(request.resource.data.body, 2000)
        && request.resource.data.status == 'open'
        && request.resource.data.answerText == null
        && request.resource.data.answeredAt == null
        && request.resource.data.createdAt == request.time;
    }
  }
}
