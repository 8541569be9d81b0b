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
