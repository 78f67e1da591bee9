import { MAX_QUICK_REPLY_CHARACTERS, quickReplyField } from '@core/chat/fields'
import { countCharacters } from '@core/profile/characters'
import { fieldProblem } from '@core/profile/fields'
import Trash from 'lucide-react-native/icons/trash'
import { useClient } from '@/client/ClientProvider'
import { FormSheet } from '@/features/annotations/FormSheet'
import { Button, confirm, Field, showError, useForm } from '@/ui'

/** Edits `reply`, or adds it if it has no id yet. */
export function ReplyEditor({ reply: { id, text: saved }, onClose }) {
	const { quickReplies } = useClient()
	const form = useForm({
		initial: { text: saved },
		async onSubmit({ text }) {
			await (id ? quickReplies.edit(id, text) : quickReplies.add(text))
			onClose()
		},
	})
	const field = form.field('text')
	const text = field.value.trim()

	async function remove() {
		const confirmed = await confirm({
			title: 'Delete this quick reply?',
			message: saved,
			confirmLabel: 'Delete',
			destructive: true,
		})
		if (!confirmed) return
		await quickReplies.remove(id)
		onClose()
	}

	return (
		<FormSheet
			title={id ? 'Edit the reply' : 'Add a reply'}
			form={form}
			hasChanges={text !== saved}
			onClose={onClose}
			testID="reply-editor"
		>
			<Field
				{...field}
				label="Reply"
				hint={`${countCharacters(text)} of ${MAX_QUICK_REPLY_CHARACTERS}`}
				error={(text && fieldProblem(quickReplyField, text)) || field.error}
				autoFocus
				testID="reply-text"
			/>
			{id && (
				<Button
					label="Delete"
					icon={Trash}
					variant="secondary"
					onPress={() => remove().catch(showError)}
					testID="reply-delete"
				/>
			)}
		</FormSheet>
	)
}
