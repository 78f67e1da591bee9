import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import GripVertical from 'lucide-react-native/icons/grip-vertical'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { makeStyles, radius, size, space } from '@/theme'
import { Icon, IconButton, Text, Touchable } from '@/ui'

/** Where a row lands when dragged by `distance`: past each row whose middle it has crossed. */
export function dropIndex(heights, from, distance) {
	const step = Math.sign(distance)
	let left = Math.abs(distance)
	let index = from
	while (left > heights[index + step] / 2) {
		index += step
		left -= heights[index]
	}
	return index
}

export function SortableReplies({ replies, onEdit, onMove }) {
	const [heightOf, setHeightOf] = useState({})
	const [drag, setDrag] = useState()
	const heights = replies.map(({ id }) => heightOf[id] ?? size.control)

	function shiftOf(index) {
		if (!drag) return 0
		const { from, distance } = drag
		if (index === from) return distance
		const to = dropIndex(heights, from, distance)
		if (from < index && index <= to) return -heights[from]
		return to <= index && index < from ? heights[from] : 0
	}

	return replies.map((reply, index) => (
		<ReplyRow
			key={reply.id}
			text={reply.text}
			shift={shiftOf(index)}
			lifted={drag?.from === index}
			onLayout={({ nativeEvent: { layout } }) =>
				setHeightOf((known) => ({ ...known, [reply.id]: layout.height }))
			}
			onEdit={() => onEdit(reply)}
			onUp={index > 0 && (() => onMove(reply.id, index - 1))}
			onDown={index < replies.length - 1 && (() => onMove(reply.id, index + 1))}
			gesture={Gesture.Pan()
				.runOnJS(true)
				// Sooner than the page's own scrolling claims the touch.
				.minDistance(2)
				.onUpdate(({ translationY }) =>
					setDrag({ from: index, distance: translationY }),
				)
				.onEnd(({ translationY }, completed) => {
					if (completed)
						onMove(reply.id, dropIndex(heights, index, translationY))
				})
				.onFinalize(() => setDrag(undefined))}
		/>
	))
}

function ReplyRow({
	text,
	shift,
	lifted,
	gesture,
	onLayout,
	onEdit,
	onUp,
	onDown,
}) {
	const styles = useStyles()
	return (
		<View
			onLayout={onLayout}
			style={[
				styles.row,
				lifted && styles.lifted,
				{ transform: [{ translateY: shift }] },
			]}
		>
			<GestureDetector gesture={gesture}>
				<View style={styles.grip} collapsable={false} testID="reply-grip">
					<Icon icon={GripVertical} color="muted" />
				</View>
			</GestureDetector>
			<Touchable
				label={`Edit ${text}`}
				onPress={onEdit}
				style={styles.text}
				testID="reply-row"
			>
				<Text>{text}</Text>
			</Touchable>
			<IconButton
				icon={ChevronUp}
				label={`Move ${text} up`}
				disabled={!onUp}
				onPress={onUp || undefined}
			/>
			<IconButton
				icon={ChevronDown}
				label={`Move ${text} down`}
				disabled={!onDown}
				onPress={onDown || undefined}
			/>
		</View>
	)
}

const useStyles = makeStyles(({ colors }) => ({
	row: {
		flexDirection: 'row',
		alignItems: 'center',
		marginHorizontal: -space.md,
		borderBottomWidth: StyleSheet.hairlineWidth,
		borderBottomColor: colors.border,
	},
	lifted: {
		zIndex: 1,
		borderRadius: radius.md,
		backgroundColor: colors.primarySurface,
	},
	grip: {
		width: size.target,
		alignSelf: 'stretch',
		alignItems: 'center',
		justifyContent: 'center',
		cursor: 'pointer',
	},
	text: {
		flex: 1,
		minHeight: size.control,
		justifyContent: 'center',
		paddingVertical: space.sm,
	},
}))
