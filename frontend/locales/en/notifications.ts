export const notifications = {
  title: 'Notifications',
  unread: 'Unread',
  unreadCount_one: '{{count}} unread',
  unreadCount_other: '{{count}} unread',
  markAllRead: 'Read all',
  empty: {
    title: 'No notifications yet',
    message: 'Comments, mentions, new followers, and gym and tournament news will collect here.',
    action: 'Browse the community',
  },
  guest: {
    title: "Don't miss your news",
    message: 'Sign in to hear about comments, your gym and tournaments.',
  },
  permission: {
    undetermined:
      'Turn on notifications to hear about comments, messages and registration right away.',
    allow: 'Turn on',
    denied: "Notifications are off on this phone, so you'll only see news when you open the app.",
    refusedTitle: 'Notifications are off',
    refusedMessage:
      "We can't alert you to messages and tournaments in time. You can turn notifications on in your phone's settings.",
  },
};
