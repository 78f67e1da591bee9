import {
	ProfileFields,
	useProfileForm,
} from '@/features/settings/ProfileFields'
import { Button } from '@/ui'
import { WizardPage } from './WizardPage'

export function CallsignStep({ wizard }) {
	const form = useProfileForm({ onSaved: wizard.next })

	async function exit() {
		await form.saveIfValid()
		await wizard.exit()
	}

	return (
		<WizardPage
			wizard={{ ...wizard, exit }}
			title="Pick your callsign"
			lead="Your team sees it on the map and in chat. There is no account to make."
			footer={
				<Button label="Continue" onPress={form.submit} testID="wizard-next" />
			}
			testID="wizard-callsign"
		>
			<ProfileFields form={form} />
		</WizardPage>
	)
}
