import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { Button, Column, confirm, goBack, Screen } from '@/ui'
import { ConnectionPanel } from './ConnectionPanel'

export function confirmStandalone() {
	return confirm({
		title: 'Go Standalone?',
		message:
			'Your team stops seeing where you are, and you get no messages or voice until you connect again.',
		confirmLabel: 'Go Standalone',
		cancelLabel: 'Stay on the team',
		destructive: true,
	})
}

export function ConnectionScreen() {
	const client = useClient()
	const state = useStore(client.link.store, (link) => link.state)
	const joined = useStore(client.team.store, (team) => team.joined)

	async function disconnect() {
		if (!joined || (await confirmStandalone())) client.link.disconnect()
	}

	return (
		<Screen back title="Connection" testID="connection">
			<Column>
				<ConnectionPanel />
				{state === 'connected' && (
					<Button label="Done" onPress={goBack} testID="connection-done" />
				)}
				{state !== 'standalone' && (
					<Button
						label="Go Standalone"
						variant="quiet"
						onPress={disconnect}
						testID="go-standalone"
					/>
				)}
			</Column>
		</Screen>
	)
}
