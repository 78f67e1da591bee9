import { fieldProblem, passphraseField } from '@core/profile/fields'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { PASSPHRASE_HINT } from '@/features/link/PassphraseForm'
import { Button, Field, useForm } from '@/ui'
import { WizardPage } from './WizardPage'

export function PassphraseStep({ wizard, passphrase, onPassphrase }) {
	const client = useClient()
	const known = useStore(
		client.team.store,
		(team) => team.joined || team.hasPassphrase,
	)
	const form = useForm({
		initial: { typed: passphrase },
		validate: ({ typed }) => ({
			typed: (typed || !known) && fieldProblem(passphraseField, typed),
		}),
		async onSubmit({ typed }) {
			if (typed) await client.team.enterPassphrase(typed)
			onPassphrase(typed)
			wizard.next()
		},
	})

	return (
		<WizardPage
			wizard={wizard}
			title="Enter the team passphrase"
			lead="Everyone on the team uses the same one, and it encrypts all they share. Starting a new team? Make up a few words."
			footer={
				<>
					<Button
						label="Continue"
						busy={form.busy}
						onPress={form.submit}
						testID="wizard-next"
					/>
					{!known && (
						<Button
							label="I don’t have it yet"
							variant="quiet"
							onPress={wizard.next}
							testID="wizard-no-passphrase"
						/>
					)}
				</>
			}
			testID="wizard-passphrase"
		>
			<Field
				secret
				label="Team passphrase"
				hint={
					known
						? 'Leave this empty to keep the one that this phone has.'
						: PASSPHRASE_HINT
				}
				{...form.field('typed')}
				testID="passphrase"
			/>
		</WizardPage>
	)
}
