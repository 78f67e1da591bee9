import {
	callsignField,
	fieldProblem,
	MAX_CALLSIGN_CHARACTERS,
} from '@core/profile/fields'
import { useClient } from '@/client/ClientProvider'
import { ColorPicker, Column, Field, showError, Text, useForm } from '@/ui'

export function useProfileForm({ onSaved }) {
	const { profile } = useClient()
	const { callsign, color } = profile.store.getState()
	const form = useForm({
		initial: { callsign, color },
		validate: (values) => ({
			callsign: fieldProblem(callsignField, values.callsign),
		}),
		async onSubmit(values) {
			await profile.update(values)
			onSaved()
		},
	})

	/** For leaving without the button: what was typed is kept when it can be. */
	async function saveIfValid() {
		const valid = !fieldProblem(callsignField, form.values.callsign)
		const patch = valid ? form.values : { color: form.values.color }
		await profile.update(patch).catch(showError)
	}

	return { ...form, saveIfValid }
}

export function ProfileFields({ form }) {
	return (
		<Column gap="xl">
			<Field
				label="Callsign"
				hint={`Up to ${MAX_CALLSIGN_CHARACTERS} characters, easy to say on the radio.`}
				autoCapitalize="words"
				autoComplete="off"
				autoCorrect={false}
				selectTextOnFocus
				{...form.field('callsign')}
				testID="callsign"
			/>
			<Column gap="sm">
				<Text variant="label">Color</Text>
				<ColorPicker
					value={form.values.color}
					onChange={(color) => form.set('color', color)}
				/>
			</Column>
		</Column>
	)
}
