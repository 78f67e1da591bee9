import { WHOLE_TEAM } from '@core/scene/camera'
import Expand from 'lucide-react-native/icons/expand'
import Users from 'lucide-react-native/icons/users'
import { useCallback } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { makeStyles, radius, size, space } from '@/theme'
import { Icon, IconButton, Text, Touchable } from '@/ui'
import { useEachSecond } from '../use-map-shown'

/** How much of the team is live, at a glance. It opens the list, and its button fits everyone on screen. */
export function TeamPill({ camera, onOpenList }) {
	const styles = useStyles()
	const { positions } = useClient()
	// Text, so that a second in which nothing changed renders nothing.
	const counts = useEachSecond(
		useCallback(() => {
			const teammates = positions.teammates()
			return `${teammates.filter(({ status }) => status === 'live').length}/${teammates.length}`
		}, [positions]),
	)
	const [live, total] = counts.split('/').map(Number)
	const isFitting = useStore(
		camera.store,
		({ following }) => following === WHOLE_TEAM,
	)
	const hasTeam = useStore(useClient().team.store, ({ joined }) => joined)
	if (!hasTeam) return null

	const summary = !total
		? 'Team'
		: live === total
			? `${live} live`
			: `${live} of ${total} live`
	const ink = live < total ? 'warning' : 'text'
	return (
		<View style={styles.pill}>
			<Touchable
				label={`Team list: ${summary}`}
				onPress={onOpenList}
				style={styles.list}
				testID="map-team"
			>
				<Icon icon={Users} size={20} color={ink} />
				<Text variant="label" tabular color={ink} maxFontSizeMultiplier={1.4}>
					{summary}
				</Text>
			</Touchable>
			<View style={styles.rule} />
			<IconButton
				icon={Expand}
				label="Fit the team"
				color={isFitting ? 'primary' : 'text'}
				aria-pressed={isFitting}
				onPress={() => camera.follow(WHOLE_TEAM)}
				style={styles.fit}
				testID="map-fit-team"
			/>
		</View>
	)
}

const useStyles = makeStyles(({ colors, shadow }) => ({
	pill: {
		alignSelf: 'flex-start',
		flexDirection: 'row',
		alignItems: 'center',
		borderRadius: radius.pill,
		backgroundColor: colors.background,
		...shadow,
	},
	list: {
		minHeight: size.target,
		paddingLeft: space.lg,
		paddingRight: space.md,
		flexDirection: 'row',
		alignItems: 'center',
		gap: space.sm,
		borderRadius: radius.pill,
	},
	rule: { width: 1, height: 28, backgroundColor: colors.border },
	fit: { marginRight: space.xs },
}))
