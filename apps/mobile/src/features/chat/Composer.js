import { MAX_MESSAGE_CHARACTERS } from '@core/chat/fields'
import { loraReach } from '@core/nodes/selectors'
import { countCharacters } from '@core/profile/characters'
import RadioTower from 'lucide-react-native/icons/radio-tower'
import SendHorizontal from 'lucide-react-native/icons/send-horizontal'
import { useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { QuickReplyStrip } from '@/features/quick-replies/QuickReplyStrip'
import {
	composerInputProps,
	growingInputStyle,
} from '@/platform/composer-input'
import { makeStyles, size, space, type, useTheme } from '@/theme'
import { Chip, IconButton, showError, Text } from '@/ui'
import { PhotoButtons } from './PhotoButtons'

const COUNTER_FROM = 900
const MAX_LINES = 5
const LORA_NOTES = {
	limited: 'The next message also goes to the team’s LoRa handhelds.',
	open: 'The next message also goes out on LoRa’s public channel, where anyone can read it.',
}

export function Composer({ onSent }) {
	const styles = useStyles()
	const { chat, nodes, quickReplies } = useClient()
	const reach = useStore(nodes.store, loraReach)
	// The mark is for the channel that the sender was told of, and lapses if that changes.
	const [markedFor, setMarkedFor] = useState(null)
	const lora = reach !== null && markedFor === reach

	function send(post) {
		const sending = post({ lora })
		setMarkedFor(null)
		onSent()
		return sending
	}

	return (
		<View style={styles.composer}>
			<QuickReplyStrip
				onSend={(id) =>
					send((options) => quickReplies.send(id, options)).catch(showError)
				}
				leading={
					reach && (
						<Chip
							label="LoRa"
							icon={RadioTower}
							selected={lora}
							onPress={() => setMarkedFor(lora ? null : reach)}
							testID="lora-mark"
						/>
					)
				}
			/>
			{lora && (
				<Text
					variant="caption"
					color={reach === 'open' ? 'warning' : 'muted'}
					style={styles.note}
					testID="lora-note"
				>
					{LORA_NOTES[reach]}
				</Text>
			)}
			<TextEntry
				draft={chat.draft}
				onSend={(text) => send((options) => chat.send(text, options))}
			>
				<PhotoButtons onSent={onSent} />
			</TextEntry>
		</View>
	)
}

/** Apart from the rest, so that a key press redraws only this. */
function TextEntry({ draft, onSend, children }) {
	const styles = useStyles()
	const { colors } = useTheme()
	const [text, setText] = useState(draft.get)
	const count = text.length < COUNTER_FROM ? 0 : countCharacters(text.trim())
	const excess = count - MAX_MESSAGE_CHARACTERS

	function change(next) {
		draft.set(next)
		setText(next)
	}

	async function send() {
		// From the draft, which a double tap's first half has already emptied.
		const typed = draft.get()
		if (!typed.trim() || excess > 0) return
		change('')
		try {
			await onSend(typed.trim())
		} catch (error) {
			change([typed, draft.get()].filter(Boolean).join('\n'))
			showError(error)
		}
	}

	return (
		<>
			{count >= COUNTER_FROM && (
				<Text
					variant="caption"
					color={excess > 0 ? 'danger' : 'muted'}
					tabular
					aria-live="polite"
					style={[styles.note, styles.counter]}
					testID="composer-counter"
				>
					{excess > 0 ? `${excess} too many · ` : ''}
					{count} of {MAX_MESSAGE_CHARACTERS}
				</Text>
			)}
			<View style={styles.entry}>
				{children}
				<TextInput
					aria-label="Message"
					placeholder="Message"
					placeholderTextColor={colors.muted}
					multiline
					value={text}
					onChangeText={change}
					style={[styles.input, growingInputStyle]}
					testID="composer-input"
					{...composerInputProps(send)}
				/>
				<IconButton
					icon={SendHorizontal}
					label="Send"
					variant="primary"
					disabled={!text.trim() || excess > 0}
					onPress={send}
					testID="composer-send"
				/>
			</View>
		</>
	)
}

const useStyles = makeStyles(({ colors }) => ({
	composer: {
		paddingVertical: space.sm,
		gap: space.sm,
		borderTopWidth: StyleSheet.hairlineWidth,
		borderTopColor: colors.border,
	},
	note: { paddingHorizontal: space.lg },
	counter: { textAlign: 'right' },
	entry: {
		flexDirection: 'row',
		alignItems: 'flex-end',
		paddingLeft: space.xs,
		paddingRight: space.md,
	},
	input: {
		...type.body,
		flex: 1,
		minWidth: 0,
		minHeight: size.target,
		maxHeight: MAX_LINES * type.body.lineHeight + 2 * space.md,
		marginLeft: space.xs,
		marginRight: space.sm,
		paddingHorizontal: space.lg,
		paddingVertical: space.md - 1,
		borderRadius: size.target / 2,
		borderWidth: 1,
		borderColor: colors.outline,
		outlineOffset: -1,
		backgroundColor: colors.surface,
		color: colors.text,
	},
}))
