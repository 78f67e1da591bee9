import { MAX_QUICK_REPLY_CHARACTERS, quickReplyField } from '@core/chat/fields'
import { countCharacters } from '@core/profile/characters'
import { fieldProblem } from '@core/profile/fields'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useClient } from '@/client/ClientProvider'
import { space } from '@/theme'
import { Button, confirm, Field, Sheet, showError, useAction } from '@/ui'

/** Edits `reply`, or adds it if it has no id yet. */
export function ReplyEditor({ reply: { id, text: saved }, onClose }) {
	const { quickReplies } = useClient()
	const [text, setText] = useState(saved)
	const saving = useAction(async () => {
		await (id ? quickReplies.edit(id, text) : quickReplies.add(text))
		onClose()
	})
	const tooLong = text.trim() && fieldProblem(quickReplyField, text)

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

	async function leave() {
		const discard =
			text.trim() === saved ||
			(await confirm({
				title: 'Discard what you typed?',
				confirmLabel: 'Discard',
				cancelLabel: 'Keep editing',
				destructive: true,
			}))
		if (discard) onClose()
	}

	return (
		<Sheet
			open
			onClose={leave}
			title={id ? 'Edit the reply' : 'Add a reply'}
			style={styles.form}
			testID="reply-editor"
		>
			<Field
				label="Reply"
				value={text}
				onChangeText={(next) => {
					setText(next)
					saving.clearError()
				}}
				onSubmitEditing={() => saving.run()}
				hint={`${countCharacters(text.trim())} of ${MAX_QUICK_REPLY_CHARACTERS}`}
				error={tooLong || saving.error}
				autoFocus
				enterKeyHint="done"
				testID="reply-text"
			/>
			<Button
				label="Save"
				busy={saving.busy}
				onPress={() => saving.run()}
				testID="reply-save"
			/>
			{id && (
				<Button
					label="Delete"
					variant="quiet"
					onPress={() => remove().catch(showError)}
					testID="reply-delete"
				/>
			)}
		</Sheet>
	)
}

const styles = StyleSheet.create({ form: { gap: space.md } })
