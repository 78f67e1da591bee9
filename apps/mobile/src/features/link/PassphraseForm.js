import {
	fieldProblem,
	MIN_PASSPHRASE_CHARACTERS,
	parseField,
	passphraseField,
} from '@core/profile/fields'
import { useRef } from 'react'
import { Button, Column, Field, useForm } from '@/ui'

export const PASSPHRASE_HINT = `At least ${MIN_PASSPHRASE_CHARACTERS} characters. Capitals and spaces count.`

const clean = (typed) => parseField(passphraseField, typed)

function checkRepeat({ passphrase, repeat }) {
	const same =
		!fieldProblem(passphraseField, passphrase) &&
		!fieldProblem(passphraseField, repeat) &&
		clean(passphrase) === clean(repeat)
	return same ? undefined : 'The two passphrases are not the same'
}

/** With `twice`, for a new passphrase: a typo in one would lock the whole team out. */
export function PassphraseForm({
	label = 'Team passphrase',
	initial = '',
	twice,
	submitLabel,
	onSubmit,
}) {
	const repeatInput = useRef()
	const form = useForm({
		initial: { passphrase: initial, repeat: '' },
		validate(values) {
			const passphrase = fieldProblem(passphraseField, values.passphrase)
			return { passphrase, repeat: twice && !passphrase && checkRepeat(values) }
		},
		onSubmit: ({ passphrase }) => onSubmit(passphrase),
	})

	return (
		<Column>
			<Field
				secret
				label={label}
				hint={PASSPHRASE_HINT}
				returnKeyType="next"
				onSubmitEditing={() => repeatInput.current.focus()}
				{...form.field('passphrase', { last: !twice })}
				testID="passphrase"
			/>
			{twice && (
				<Field
					secret
					ref={repeatInput}
					label="Type it again"
					{...form.field('repeat')}
					testID="passphrase-repeat"
				/>
			)}
			<Button
				label={submitLabel}
				busy={form.busy}
				onPress={form.submit}
				testID="passphrase-submit"
			/>
		</Column>
	)
}
