import { create } from 'zustand';

/** Whether this launch has explained refused notifications, so that each star does not repeat it. */
export const usePermissionStore = create(() => ({ hasExplainedNotifications: false }));
