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
