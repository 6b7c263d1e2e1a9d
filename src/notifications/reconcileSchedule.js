function getFingerprint({ id, userId, triggerAt, title, body }) {
  return JSON.stringify([id, userId, triggerAt, title, body]);
}

/** Makes the schedule of `push` equal to `notifications`, with one native call per difference. */
export async function reconcileSchedule(push, notifications, nowMs) {
  const scheduledNotifications = await push.listScheduledNotifications();
  const expectedIds = new Set(notifications.map(({ id }) => id));
  const scheduledFingerprints = new Set(scheduledNotifications.map(getFingerprint));
  // Android can deliver an alarm minutes late, so a notification that is already due stays.
  const isObsolete = ({ id, triggerAt }) => !expectedIds.has(id) && triggerAt > nowMs;
  const isMissing = (notification) => !scheduledFingerprints.has(getFingerprint(notification));

  // Cancelling first keeps the count below the iOS limit throughout.
  await Promise.all(
    scheduledNotifications.filter(isObsolete).map(({ id }) => push.cancelNotification(id)),
  );
  await Promise.all(
    notifications.filter(isMissing).map((notification) => push.scheduleNotification(notification)),
  );
}
