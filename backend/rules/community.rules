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
