import { TEXTS } from '@core/texts'
import MessageSquareReply from 'lucide-react-native/icons/message-square-reply'
import Pencil from 'lucide-react-native/icons/pencil'
import { useCallback, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useClient } from '@/client/ClientProvider'
import { useIsStandalone } from '@/features/link/NeedsNode'
import { space } from '@/theme'
import { Chip, IconButton, Sheet, showError, toast } from '@/ui'
import { openEditor, useQuickReplies } from './use-quick-replies'

/** The sheet stays this long after a tap, or a double tap's second half would land on the map. */
const LINGER_MS = 400

/** Quick replies from the map. */
export function QuickReplyButton() {
	const [open, setOpen] = useState(false)
	const close = useCallback(() => setOpen(false), [])
	return (
		<>
			<IconButton
				icon={MessageSquareReply}
				label="Quick replies"
				variant="floating"
				onPress={() => setOpen(true)}
				testID="quick-reply-button"
			/>
			{open && <QuickReplySheet onClose={close} />}
		</>
	)
}

function QuickReplySheet({ onClose }) {
	const { link, quickReplies } = useClient()
	const replies = useQuickReplies()
	const standalone = useIsStandalone()
	const [sentId, setSentId] = useState()

	useEffect(() => {
		if (!sentId) return
		const timer = setTimeout(onClose, LINGER_MS)
		return () => clearTimeout(timer)
	}, [sentId, onClose])

	async function send({ id, text }) {
		if (!(await quickReplies.send(id))) return
		setSentId(id)
		const connected = link.store.getState().state === 'connected'
		toast(
			connected ? 'Sending to the team' : 'Queued until a node answers',
			text,
		)
	}

	return (
		<Sheet
			open
			onClose={onClose}
			title="Quick replies"
			subtitle={standalone ? TEXTS.needsNode : 'One tap sends to the team'}
			testID="quick-reply-sheet"
		>
			<View style={styles.replies}>
				{replies.map((reply) => (
					<Chip
						key={reply.id}
						label={reply.text}
						tone="primary"
						selected={reply.id === sentId || undefined}
						disabled={standalone}
						onPress={() => send(reply).catch(showError)}
						testID="quick-reply"
					/>
				))}
				<Chip
					label={replies.length ? 'Edit' : 'Add quick replies'}
					icon={Pencil}
					onPress={() => {
						onClose()
						openEditor()
					}}
				/>
			</View>
		</Sheet>
	)
}

const styles = StyleSheet.create({
	replies: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		gap: space.sm,
		paddingTop: space.sm,
	},
})
