export { registerDevice, unregisterDevice } from './devices';
export { listNotifications, markNotificationsSeen } from './inbox';
