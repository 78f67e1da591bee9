import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useClient } from '@/client/ClientProvider'
import { radius, space, useColor } from '@/theme'

const BARS = 25
const STEP_MS = 70
const BAR_WIDTH = 5
const HEIGHT = 40
const SILENCE = Array(BARS).fill(0)

/** The last two seconds of the voice on the channel, newest on the right. */
export function LevelMeter({ color, isLive }) {
	const { meter } = useClient().voice
	const [levels, setLevels] = useState(SILENCE)
	const backgroundColor = useColor(isLive ? color : 'border')

	useEffect(() => {
		if (!isLive) return
		const timer = setInterval(() => {
			const { level } = meter.getState()
			setLevels((earlier) => [...earlier.slice(1), level])
		}, STEP_MS)
		return () => {
			clearInterval(timer)
			setLevels(SILENCE)
		}
	}, [meter, isLive])

	return (
		<View
			role="meter"
			aria-label="Voice level"
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={Math.round(100 * levels.at(-1))}
			style={styles.meter}
			testID="ptt-level"
		>
			{levels.map((level, index) => (
				<View
					key={index}
					style={[styles.bar, { backgroundColor, height: heightOf(level) }]}
				/>
			))}
		</View>
	)
}

/** Squared, so that syllables stand out from the room's noise. */
const heightOf = (level) =>
	BAR_WIDTH + (HEIGHT - BAR_WIDTH) * Math.min(1, 1.6 * level ** 2)

const styles = StyleSheet.create({
	meter: {
		height: HEIGHT,
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.xs,
	},
	bar: { width: BAR_WIDTH, borderRadius: radius.pill },
})
