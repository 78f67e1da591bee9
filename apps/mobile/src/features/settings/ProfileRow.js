import { useState } from 'react'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { Avatar, Button, Column, Row, Sheet } from '@/ui'
import { ProfileFields, useProfileForm } from './ProfileFields'

export function ProfileRow() {
	const { callsign, color } = useStore(useClient().profile.store)
	const [editing, setEditing] = useState(false)
	return (
		<>
			<Row
				leading={<Avatar callsign={callsign} color={color} size={48} />}
				title={callsign || 'No callsign yet'}
				subtitle="Callsign and color"
				chevron
				onPress={() => setEditing(true)}
				style={{ minHeight: 72 }}
				testID="settings-profile"
			/>
			{editing && <ProfileSheet onClose={() => setEditing(false)} />}
		</>
	)
}

function ProfileSheet({ onClose }) {
	const form = useProfileForm({ onSaved: onClose })
	return (
		<Sheet
			open
			title="Callsign and color"
			onClose={() => form.saveIfValid().then(onClose)}
		>
			<Column gap="xl">
				<ProfileFields form={form} />
				<Button label="Done" onPress={form.submit} testID="profile-save" />
			</Column>
		</Sheet>
	)
}
