import { TEXTS } from '@core/texts'
import RadioTower from 'lucide-react-native/icons/radio-tower'
import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { ConnectionPanel } from '@/features/link/ConnectionPanel'
import { space } from '@/theme'
import { Button, Column, Icon, Text } from '@/ui'
import { WizardPage } from './WizardPage'

export function NodeStep({ wizard, passphrase }) {
	const client = useClient()
	const state = useStore(client.link.store, (link) => link.state)

	useEffect(() => {
		const { link } = client
		if (link.store.getState().state === 'standalone') link.connect()
	}, [client])

	const skip = (
		<Button
			label={TEXTS.skipToStandalone}
			variant="quiet"
			onPress={wizard.exit}
			testID="wizard-skip"
		/>
	)
	const finish = (
		<Button
			label="Open the map"
			onPress={wizard.finish}
			testID="wizard-finish"
		/>
	)
	// A refusal brings a form, whose own button must be the one in sight.
	const footers = { connected: finish, refused: null }

	return (
		<WizardPage
			wizard={wizard}
			title="Connect to a node"
			footer={state in footers ? footers[state] : skip}
			testID="wizard-node"
		>
			<Column gap="sm">
				<ConnectionPanel passphrase={passphrase} />
				{state === 'refused' && (
					<>
						<Button
							label="Sort this out later"
							variant="secondary"
							onPress={wizard.finish}
							testID="wizard-later"
						/>
						{skip}
					</>
				)}
			</Column>
			<BandNotice />
		</WizardPage>
	)
}

function BandNotice() {
	return (
		<View style={styles.notice} testID="band-notice">
			<Icon icon={RadioTower} size={20} color="muted" />
			<Text variant="caption" color="muted" style={styles.fill}>
				{TEXTS.bandNotice}
			</Text>
		</View>
	)
}

const styles = StyleSheet.create({
	notice: { flexDirection: 'row', gap: space.md },
	fill: { flex: 1 },
})
