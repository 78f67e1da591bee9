import { TRAIL_MINUTES_CHOICES } from '@core/profile/fields'
import Constants from 'expo-constants'
import { router } from 'expo-router'
import Layers from 'lucide-react-native/icons/layers'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Trash from 'lucide-react-native/icons/trash'
import Zap from 'lucide-react-native/icons/zap'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { MapSettings } from '@/features/map/MapSettings'
import { space } from '@/theme'
import { Column, Row, Screen, Section, Segmented, showError, Text } from '@/ui'
import { confirmAndClear } from './confirm-and-clear'
import { PermissionRows } from './PermissionRows'
import { ProfileRow } from './ProfileRow'
import { TeamSection } from './TeamSection'

const UNITS = [
	{ value: 'metric', label: 'Metric' },
	{ value: 'imperial', label: 'Imperial' },
]
const TRAILS = TRAIL_MINUTES_CHOICES.map((minutes) => ({
	value: minutes,
	label: String(minutes),
	spokenLabel: `${minutes} minutes`,
}))

export function SettingsScreen() {
	const client = useClient()
	return (
		<Screen title="Settings" testID="settings">
			<ProfileRow />
			<TeamSection />
			<Section title="Map">
				<ProfileChoice field="units" label="Units" options={UNITS} />
				<ProfileChoice
					field="trailMinutes"
					label="Trail length, in minutes"
					options={TRAILS}
				/>
				<MapSettings />
				<LinkRow icon={Layers} title="Map layers" route="layers" />
			</Section>
			<Section title="Chat">
				<LinkRow icon={Zap} title="Quick replies" route="quick-replies" />
			</Section>
			<Section title="Permissions">
				<PermissionRows />
			</Section>
			<Section
				title="This phone"
				footer={`Mesh Team Awareness ${Constants.expoConfig?.version ?? ''}. No accounts, cloud or analytics: nothing leaves this phone except to your team’s nodes.`}
			>
				<LinkRow icon={ListChecks} title="Run the setup wizard" route="setup" />
				<Row
					icon={Trash}
					title="Clear all data"
					danger
					onPress={() => confirmAndClear(client.clearAll)}
					testID="settings-clear"
				/>
			</Section>
		</Screen>
	)
}

function ProfileChoice({ field, label, options }) {
	const { profile } = useClient()
	const value = useStore(profile.store, (own) => own[field])
	return (
		<Column gap="sm" style={styles.choice}>
			<Text aria-hidden>{label}</Text>
			<Segmented
				label={label}
				options={options}
				value={value}
				onChange={(next) => profile.update({ [field]: next }).catch(showError)}
				testID={`settings-${field}`}
			/>
		</Column>
	)
}

function LinkRow({ route, ...props }) {
	return (
		<Row
			chevron
			onPress={() => router.push(`/${route}`)}
			testID={`settings-${route}`}
			{...props}
		/>
	)
}

const styles = StyleSheet.create({ choice: { paddingVertical: space.sm } })
