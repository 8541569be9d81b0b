export const notifications = {
  permission: { refused: "Notifications are off, so we can't alert you." },
};
