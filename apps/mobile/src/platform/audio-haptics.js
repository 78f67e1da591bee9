import {
	ImpactFeedbackStyle,
	NotificationFeedbackType,
	impactAsync,
	notificationAsync,
} from 'expo-haptics'

const HAPTICS = {
	granted: () => impactAsync(ImpactFeedbackStyle.Heavy),
	blocked: () => notificationAsync(NotificationFeedbackType.Error),
	over: () => impactAsync(ImpactFeedbackStyle.Light),
	incoming: () => impactAsync(ImpactFeedbackStyle.Light),
	countdown: () => notificationAsync(NotificationFeedbackType.Warning),
}

/** Some phones have nothing to vibrate with. */
export const vibrate = (name) => HAPTICS[name]().catch(() => {})
