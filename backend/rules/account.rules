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
