import { useEffect, useState } from 'react'
import { Animated, Easing, Platform, StyleSheet } from 'react-native'
import { useClient } from '@/client/ClientProvider'
import { radius } from '@/theme'

const SWELL = {
	duration: 90,
	easing: Easing.out(Easing.quad),
	useNativeDriver: Platform.OS !== 'web',
}

/** A ring behind the button that swells with the voice, and shows round a thumb. */
export function LevelHalo({ size, width, color }) {
	const { meter } = useClient().voice
	const [level] = useState(() => new Animated.Value(0))
	useEffect(
		() =>
			meter.subscribe((next) =>
				Animated.timing(level, { ...SWELL, toValue: next.level }).start(),
			),
		[meter, level],
	)
	const scale = level.interpolate({
		inputRange: [0, 0.8],
		outputRange: [1 + width / 2 / size, 1 + (2 * width) / size],
		extrapolate: 'clamp',
	})
	return (
		<Animated.View
			style={[
				StyleSheet.absoluteFill,
				styles.halo,
				{ backgroundColor: color, transform: [{ scale }] },
			]}
		/>
	)
}

const styles = StyleSheet.create({
	halo: { borderRadius: radius.pill, opacity: 0.24, pointerEvents: 'none' },
})
