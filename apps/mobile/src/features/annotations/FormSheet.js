import { useState } from 'react'
import { Button, Column, confirm, Sheet } from '@/ui'

/** A form in a sheet, which asks before it drops unsaved work. */
export function FormSheet({
	title,
	form,
	hasChanges,
	onClose,
	children,
	testID,
}) {
	const [opening, setOpening] = useState(0)

	async function close() {
		const mayClose =
			!hasChanges ||
			(await confirm({
				title: 'Discard your changes?',
				confirmLabel: 'Discard',
				cancelLabel: 'Keep editing',
				destructive: true,
			}))
		if (mayClose) onClose()
		// A sheet that was swiped away stays away unless it is opened afresh.
		else setOpening(opening + 1)
	}

	return (
		<Sheet key={opening} open onClose={close} title={title} testID={testID}>
			<Column>
				{children}
				<Button
					label="Save"
					busy={form.busy}
					onPress={form.submit}
					testID="annotation-save"
				/>
			</Column>
		</Sheet>
	)
}
