import { TEXTS } from '@core/texts'
import RadioTower from 'lucide-react-native/icons/radio-tower'
import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { ConnectionPanel } from '@/features/link/ConnectionPanel'
import { space } from '@/theme'
import { Button, Icon, Text } from '@/ui'
import { WizardPage } from './WizardPage'

export function NodeStep({ wizard, passphrase }) {
	const client = useClient()
	const state = useStore(client.link.store, (link) => link.state)

	useEffect(() => {
		const { link } = client
		if (link.store.getState().state === 'standalone') link.connect()
	}, [client])

	return (
		<WizardPage
			wizard={wizard}
			title="Connect to a node"
			footer={
				state === 'connected' ? (
					<Button
						label="Open the map"
						onPress={wizard.finish}
						testID="wizard-finish"
					/>
				) : (
					<Button
						label={TEXTS.skipToStandalone}
						variant="quiet"
						onPress={wizard.exit}
						testID="wizard-skip"
					/>
				)
			}
			testID="wizard-node"
		>
			<ConnectionPanel passphrase={passphrase} />
			{state === 'refused' && (
				<Button
					label="Sort this out later"
					variant="secondary"
					onPress={wizard.finish}
					style={styles.later}
					testID="wizard-later"
				/>
			)}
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
	later: { marginTop: -space.sm },
	notice: { flexDirection: 'row', gap: space.md },
	fill: { flex: 1 },
})
