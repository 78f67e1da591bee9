import { MAX_QUICK_REPLIES } from '@core/quick-replies/index'
import MessageSquareReply from 'lucide-react-native/icons/message-square-reply'
import Plus from 'lucide-react-native/icons/plus'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { useState } from 'react'
import { useClient } from '@/client/ClientProvider'
import {
	Button,
	confirm,
	EmptyState,
	IconButton,
	Screen,
	showError,
	Text,
} from '@/ui'
import { ReplyEditor } from './ReplyEditor'
import { SortableReplies } from './SortableReplies'
import { useQuickReplies } from './use-quick-replies'

export function QuickRepliesScreen() {
	const { quickReplies } = useClient()
	const replies = useQuickReplies()
	const [editing, setEditing] = useState()
	const isFull = replies.length >= MAX_QUICK_REPLIES

	async function restore() {
		const confirmed = await confirm({
			title: 'Restore the standard replies?',
			message: 'They replace the ones that you have now.',
			confirmLabel: 'Restore',
			destructive: true,
		})
		if (confirmed) await quickReplies.restoreDefaults()
	}

	return (
		<Screen
			title="Quick replies"
			subtitle={`${replies.length} of ${MAX_QUICK_REPLIES} · tap one to edit it`}
			back
			scroll={replies.length > 0}
			actions={
				<IconButton
					icon={RotateCcw}
					label="Restore the standard replies"
					onPress={() => restore().catch(showError)}
				/>
			}
			footer={
				<>
					{isFull && (
						<Text variant="caption" color="muted" center>
							The list is full. Delete a reply to add another.
						</Text>
					)}
					<Button
						label="Add a reply"
						icon={Plus}
						disabled={isFull}
						onPress={() => setEditing({ text: '' })}
						testID="reply-add"
					/>
				</>
			}
			testID="quick-replies"
		>
			{replies.length ? (
				<SortableReplies
					replies={replies}
					onEdit={setEditing}
					onMove={(id, index) => quickReplies.move(id, index).catch(showError)}
				/>
			) : (
				<EmptyState
					icon={MessageSquareReply}
					title="No quick replies"
					text="Add what you say most, and send it with one tap from the chat or the map."
				/>
			)}
			{editing && (
				<ReplyEditor reply={editing} onClose={() => setEditing(undefined)} />
			)}
		</Screen>
	)
}
