import { PermissionRows } from '@/features/settings/PermissionRows'
import { Button } from '@/ui'
import { WizardPage } from './WizardPage'

export function PermissionsStep({ wizard }) {
	return (
		<WizardPage
			wizard={wizard}
			title="Be seen and heard"
			lead="Your position and your voice go to your team’s own nodes, and nowhere else."
			footer={
				<Button label="Continue" onPress={wizard.next} testID="wizard-next" />
			}
			testID="wizard-permissions"
		>
			<PermissionRows />
		</WizardPage>
	)
}
