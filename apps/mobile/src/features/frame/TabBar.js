import MapIcon from 'lucide-react-native/icons/map'
import MessageSquare from 'lucide-react-native/icons/message-square'
import Mic from 'lucide-react-native/icons/mic'
import Settings from 'lucide-react-native/icons/settings'
import Waypoints from 'lucide-react-native/icons/waypoints'
import { StyleSheet, View } from 'react-native'
import { useUnreadCount } from '@/features/chat/use-unread-count'
import { makeStyles, radius, size, space } from '@/theme'
import { Icon, Text, Touchable } from '@/ui'

export const TABS = [
	{ route: 'index', id: 'map', label: 'Map', icon: MapIcon },
	{ route: 'chat', id: 'chat', label: 'Chat', icon: MessageSquare },
	{ route: 'talk', id: 'talk', label: 'Talk', icon: Mic },
	{ route: 'mesh', id: 'mesh', label: 'Mesh', icon: Waypoints },
	{ route: 'settings', id: 'settings', label: 'Settings', icon: Settings },
]

const MAX_BADGE = 99
// Five labels must fit across the narrowest phone.
const MAX_LABEL_SCALE = 1.2

export function TabBar({ state, navigation, insets, rail }) {
	const styles = useStyles()
	const unread = useUnreadCount()
	const current = state.routes[state.index].name

	return (
		<View
			role="tablist"
			aria-label="Sections"
			style={
				rail
					? [styles.rail, { paddingLeft: insets.left }]
					: [styles.bar, { paddingBottom: insets.bottom }]
			}
		>
			{TABS.map((tab) => (
				<Tab
					key={tab.id}
					{...tab}
					selected={tab.route === current}
					unread={tab.id === 'chat' ? unread : 0}
					onPress={() => navigation.navigate(tab.route)}
					style={rail ? styles.railTab : styles.barTab}
				/>
			))}
		</View>
	)
}

function Tab({ id, label, icon, selected, unread, onPress, style }) {
	const styles = useStyles()
	const color = selected ? 'primary' : 'muted'
	return (
		<Touchable
			role="tab"
			label={unread ? `${label}, ${unread} unread` : label}
			aria-selected={selected}
			onPress={onPress}
			style={[styles.tab, style]}
			testID={`tab-${id}`}
		>
			<View style={[styles.pill, selected && styles.selected]}>
				<Icon icon={icon} color={color} />
			</View>
			<Text
				variant="caption"
				color={color}
				medium={selected}
				numberOfLines={1}
				maxFontSizeMultiplier={MAX_LABEL_SCALE}
			>
				{label}
			</Text>
			{unread > 0 && (
				<View style={styles.badge} testID="unread-badge">
					<Text
						variant="caption"
						color="onPrimary"
						medium
						allowFontScaling={false}
					>
						{unread > MAX_BADGE ? `${MAX_BADGE}+` : unread}
					</Text>
				</View>
			)}
		</Touchable>
	)
}

const useStyles = makeStyles(({ colors }) => ({
	bar: {
		flexDirection: 'row',
		justifyContent: 'center',
		borderTopWidth: StyleSheet.hairlineWidth,
		borderColor: colors.border,
		backgroundColor: colors.background,
	},
	rail: {
		justifyContent: 'center',
		borderRightWidth: StyleSheet.hairlineWidth,
		borderColor: colors.border,
		backgroundColor: colors.background,
	},
	tab: { alignItems: 'center', justifyContent: 'center', gap: 2 },
	barTab: { flex: 1, maxWidth: size.content / TABS.length, height: 64 },
	railTab: { width: 88, height: 76 },
	pill: {
		paddingHorizontal: space.lg,
		paddingVertical: space.xs,
		borderRadius: radius.pill,
	},
	selected: { backgroundColor: colors.primarySurface },
	badge: {
		position: 'absolute',
		top: '50%',
		left: '50%',
		marginTop: -30,
		marginLeft: space.xs,
		minWidth: 20,
		paddingHorizontal: 5,
		alignItems: 'center',
		borderRadius: radius.pill,
		backgroundColor: colors.danger,
	},
}))
