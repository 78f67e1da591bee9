import { zoneNameField } from '@core/annotations/fields'
import { fieldProblem } from '@core/profile/fields'
import { useClient } from '@/client/ClientProvider'
import { requestNotifications } from '@/platform/notifications'
import { ColorPicker, Field, showError, SwitchRow, useForm } from '@/ui'
import { FormSheet } from './FormSheet'

export function ZoneForm({ panel: { draft }, open, close }) {
	const { annotations, profile } = useClient()
	const initial = {
		name: draft.name ?? '',
		color: draft.color ?? profile.store.getState().color,
		alertOnExit: draft.alertOnExit ?? false,
	}
	const form = useForm({
		initial,
		validate: ({ name }) => ({ name: fieldProblem(zoneNameField, name) }),
		async onSubmit(values) {
			const id = await annotations.saveZone({
				...(draft.id ? { id: draft.id } : draft),
				...values,
			})
			open({ type: 'annotation', id })
		},
	})

	function setAlert(isOn) {
		form.set('alertOnExit', isOn)
		if (isOn) requestNotifications().catch(showError)
	}

	return (
		<FormSheet
			title={draft.id ? 'Edit zone' : 'New zone'}
			form={form}
			hasChanges={!draft.id || form.values.name !== initial.name}
			onClose={close}
			testID="zone-form"
		>
			<Field label="Name" {...form.field('name')} testID="zone-name" />
			<ColorPicker
				value={form.values.color}
				onChange={(color) => form.set('color', color)}
			/>
			<SwitchRow
				title="Alert on exit"
				subtitle="Anyone who leaves it is alerted on their own phone"
				value={form.values.alertOnExit}
				onChange={setAlert}
				testID="zone-alert"
			/>
		</FormSheet>
	)
}
