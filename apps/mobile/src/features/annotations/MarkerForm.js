import { MARKER_ICONS, markerTitleField } from '@core/annotations/fields'
import { fieldProblem } from '@core/profile/fields'

import { useClient } from '@/client/ClientProvider'

import { Field, useForm } from '@/ui'
import { FormSheet } from './FormSheet'
import { markerIcon } from './marker-icons'
import { Tiles } from './Tiles'

export function MarkerForm({ panel: { draft }, close }) {
	const { annotations } = useClient()
	const initial = {
		title: draft.title ?? '',
		icon: draft.icon ?? MARKER_ICONS[0],
	}
	// With gloves on, an icon and Save are enough.
	const titleOf = ({ title, icon }) => title.trim() || markerIcon(icon).label
	const form = useForm({
		initial,
		validate: (values) => ({
			title: fieldProblem(markerTitleField, titleOf(values)),
		}),
		async onSubmit(values) {
			const which = draft.id ? { id: draft.id } : draft
			await annotations.saveMarker({
				...which,
				icon: values.icon,
				title: titleOf(values),
			})
			close()
		},
	})

	return (
		<FormSheet
			title={draft.id ? 'Edit marker' : 'New marker'}
			form={form}
			hasChanges={form.values.title !== initial.title}
			onClose={close}
			testID="marker-form"
		>
			<Field
				label="Title"
				placeholder={markerIcon(form.values.icon).label}
				{...form.field('title')}
				testID="marker-title"
			/>
			<Tiles
				label="Icon"
				tiles={MARKER_ICONS.map((name) => ({
					...markerIcon(name),
					selected: name === form.values.icon,
					onPress: () => form.set('icon', name),
					testID: `marker-icon-${name}`,
				}))}
			/>
		</FormSheet>
	)
}
