import X from 'lucide-react-native/icons/x'
import { useEffect } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { makeStyles, radius, space } from '@/theme'
import { IconButton } from './IconButton'
import { dismissToast } from './overlay-store'
import { Text } from './Text'

// Long enough to be read by someone who is walking.
const SHOWN_MS = 4000
const MS_PER_CHARACTER = 60

/** They sit at the top, clear of the keyboard and of the talk button. */
export function Toasts({ toasts }) {
	const styles = useStyles()
	const insets = useSafeAreaInsets()
	return (
		<View role="status" style={[styles.stack, { top: insets.top + space.sm }]}>
			{toasts.map((toast) => (
				<Toast key={toast.id} {...toast} />
			))}
		</View>
	)
}

function Toast({ id, text, detail }) {
	const styles = useStyles()
	const characters = text.length + (detail?.length ?? 0)

	useEffect(() => {
		const timer = setTimeout(
			() => dismissToast(id),
			SHOWN_MS + characters * MS_PER_CHARACTER,
		)
		return () => clearTimeout(timer)
	}, [id, characters])

	return (
		<View style={styles.toast} testID="toast">
			<View style={styles.texts}>
				<Text variant="label" color="background">
					{text}
				</Text>
				{detail ? (
					<Text variant="caption" color="background">
						{detail}
					</Text>
				) : null}
			</View>
			<IconButton
				icon={X}
				color="background"
				label="Dismiss"
				onPress={() => dismissToast(id)}
			/>
		</View>
	)
}

const useStyles = makeStyles(({ colors, shadow }) => ({
	stack: {
		position: 'absolute',
		left: space.sm,
		right: space.sm,
		alignItems: 'center',
		gap: space.sm,
		pointerEvents: 'box-none',
	},
	toast: {
		width: '100%',
		maxWidth: 480,
		paddingLeft: space.lg,
		paddingRight: space.xs,
		flexDirection: 'row',
		alignItems: 'center',
		borderRadius: radius.md,
		backgroundColor: colors.text,
		...shadow,
	},
	texts: { flex: 1, paddingVertical: space.lg },
}))
