import { NotificationFeedbackType, notificationAsync } from "expo-haptics";

// A device that cannot vibrate still shows the confirmation.
export const warnByTouch = () => notificationAsync(NotificationFeedbackType.Error).catch(() => {});
