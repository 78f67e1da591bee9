import { FlashList } from '@shopify/flash-list'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import ChevronsDown from 'lucide-react-native/icons/chevrons-down'
import {
	useCallback,
	useImperativeHandle,
	useMemo,
	useRef,
	useState,
} from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { useClient } from '@/client/ClientProvider'
import { useAppVisible } from '@/platform/app-state'
import { makeStyles, radius, space } from '@/theme'
import { Chip, IconButton, showError, Text } from '@/ui'
import { MessageRow } from './MessageRow'
import { threadRows } from './thread-rows'
import { useReading } from './use-reading'
import { useStickToEnd } from './use-stick-to-end'
import { useToday } from './use-today'

/** In screens. */
const LOAD_WITHIN = 1.5

// react-native-web's "on-drag" drops the keyboard at any scroll, the list's own included.
const KEYBOARD_DISMISS = Platform.select({
	ios: 'interactive',
	android: 'on-drag',
})

const FROM_BOTTOM = { startRenderingFromBottom: true }
const keyOf = ({ message }) => message.id
const typeOf = ({ message }) => `${message.kind} ${Boolean(message.own)}`

export function MessageList({
	ref,
	position,
	toNewest,
	toUnread,
	onOpen,
	onViewPhoto,
}) {
	const styles = useStyles()
	const { chat } = useClient()
	const list = useRef()
	const { messages, hasOlder, hasNewer, unread, firstUnreadId } = useStore(
		chat.store,
		useShallow((thread) => thread),
	)
	const { atEnd, firstId, look } = useReading(chat, list)
	const appVisible = useAppVisible()
	const today = useToday()

	const [divider, setDivider] = useState(position.divider)
	if (firstUnreadId && (!atEnd || !appVisible)) {
		const grew = divider?.id === firstUnreadId && divider.count < unread
		if (!divider || grew) setDivider({ id: firstUnreadId, count: unread })
	}

	const rows = useMemo(
		() => threadRows({ messages, hasOlder, divider }),
		[messages, hasOlder, divider],
	)
	const [initialIndex] = useState(() => {
		const index = messages.findIndex(({ id }) => id >= position.id)
		// One row earlier shows what led up to it.
		return index < 0
			? undefined
			: Math.max(0, index - (position.divider ? 0 : 1))
	})
	const end = useStickToEnd(list, {
		initially: !position.id,
		// While away too, so that the reader comes back to the first unread message.
		paused: hasNewer || !appVisible,
	})

	function catchUp() {
		if (unread && firstId) chat.markAllRead(firstId).catch(showError)
		if (atEnd) end.stick()
		else toNewest()
	}
	useImperativeHandle(ref, () => ({
		showSent() {
			setDivider(undefined)
			catchUp()
		},
	}))

	const { highlightId } = position
	const renderItem = useCallback(
		({ item }) => (
			<MessageRow
				row={item}
				highlighted={item.message.id === highlightId}
				{...{ today, onOpen, onViewPhoto }}
			/>
		),
		[today, highlightId, onOpen, onViewPhoto],
	)

	return (
		<View style={styles.frame}>
			<FlashList
				ref={list}
				data={rows}
				keyExtractor={keyOf}
				getItemType={typeOf}
				renderItem={renderItem}
				initialScrollIndex={initialIndex}
				maintainVisibleContentPosition={FROM_BOTTOM}
				onStartReached={() => chat.loadOlder().catch(showError)}
				onStartReachedThreshold={LOAD_WITHIN}
				onEndReached={() => hasNewer && chat.loadNewer().catch(showError)}
				onEndReachedThreshold={LOAD_WITHIN}
				onScroll={({ nativeEvent }) => {
					end.onScroll(nativeEvent)
					look()
				}}
				onCommitLayoutEffect={() => {
					end.onLayoutChange()
					look()
				}}
				onContentSizeChange={end.onContentSizeChange}
				ListFooterComponent={Gap}
				keyboardDismissMode={KEYBOARD_DISMISS}
				keyboardShouldPersistTaps="handled"
				testID="thread"
			/>
			{firstUnreadId && firstUnreadId < firstId ? (
				<Chip
					label="Unread further up"
					icon={ArrowUp}
					tone="primary"
					onPress={toUnread}
					style={styles.earlier}
					testID="earlier-unread"
				/>
			) : null}
			{!atEnd && (
				<View style={styles.jump}>
					<IconButton
						icon={ChevronsDown}
						label={`Jump to the newest${unread ? `, ${unread} unread` : ''}`}
						variant="floating"
						size={52}
						onPress={catchUp}
						testID="jump-to-newest"
					/>
					{unread > 0 && (
						<Text
							variant="caption"
							color="onPrimary"
							medium
							center
							aria-hidden
							style={styles.count}
						>
							{unread > 99 ? '99+' : unread}
						</Text>
					)}
				</View>
			)}
		</View>
	)
}

const Gap = () => <View style={useStyles().gap} />

const useStyles = makeStyles(({ colors, shadow }) => ({
	frame: {
		flex: 1,
		borderTopWidth: StyleSheet.hairlineWidth,
		borderTopColor: colors.border,
	},
	gap: { height: space.sm },
	earlier: {
		position: 'absolute',
		top: space.sm,
		alignSelf: 'center',
		...shadow,
	},
	jump: { position: 'absolute', right: space.md, bottom: space.md },
	count: {
		position: 'absolute',
		top: -space.md,
		alignSelf: 'center',
		minWidth: space.xl,
		paddingHorizontal: 6,
		borderRadius: radius.md,
		overflow: 'hidden',
		backgroundColor: colors.primary,
		pointerEvents: 'none',
	},
}))
