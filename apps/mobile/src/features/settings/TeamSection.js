import KeyRound from 'lucide-react-native/icons/key-round'
import RotateCcwKey from 'lucide-react-native/icons/rotate-ccw-key'
import { useState } from 'react'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { describeLink, situationOf } from '@/features/link/describe-link'
import { openConnection } from '@/features/link/open-connection'
import { PassphraseForm } from '@/features/link/PassphraseForm'
import { Column, confirm, Row, Section, Sheet, Text, toast } from '@/ui'

export function TeamSection() {
	const client = useClient()
	const link = useStore(client.link.store)
	const keyId = useStore(client.team.store, (team) => team.keyId)
	const [sheet, setSheet] = useState()
	const close = () => setSheet(undefined)
	const connected = link.state === 'connected'
	const { text, icon } = describeLink(situationOf(link))

	async function enter(passphrase) {
		await client.team.enterPassphrase(passphrase)
		close()
		toast('Passphrase saved')
	}

	async function change(passphrase) {
		const agreed = await confirm({
			title: 'Change it for the whole team?',
			message:
				'Every teammate is cut off until they type the new passphrase, so make sure that you can tell them.',
			confirmLabel: 'Change passphrase',
			destructive: true,
		})
		if (!agreed) return
		await client.team.changePassphrase(passphrase)
		close()
		toast('Passphrase changed', 'Tell your teammates the new one.')
	}

	return (
		<Section
			title="Team"
			footer={
				keyId && `Key ID ${keyId}. It is the same on every teammate’s phone.`
			}
		>
			<Row
				icon={icon}
				title="Connection"
				subtitle={connected ? `${text} to ${link.node.name}` : text}
				chevron
				onPress={() => openConnection(client)}
				testID="settings-connection"
			/>
			<Row
				icon={KeyRound}
				title="Enter the passphrase"
				subtitle="On this phone only"
				chevron
				onPress={() => setSheet('enter')}
				testID="settings-enter-passphrase"
			/>
			<Row
				icon={RotateCcwKey}
				title="Change the passphrase"
				subtitle={connected ? 'For the whole team' : 'Connect to a node first'}
				disabled={!connected}
				chevron
				onPress={() => setSheet('change')}
				testID="settings-change-passphrase"
			/>
			<Sheet
				open={sheet === 'enter'}
				onClose={close}
				title="Enter the passphrase"
			>
				<PassphraseForm submitLabel="Save" onSubmit={enter} />
			</Sheet>
			<Sheet
				open={sheet === 'change'}
				onClose={close}
				title="Change the passphrase"
			>
				<Column>
					<Text color="muted">
						Do this when a phone is lost or someone leaves. The history stays
						readable.
					</Text>
					<PassphraseForm
						twice
						label="New passphrase"
						submitLabel="Change for the team"
						onSubmit={change}
					/>
				</Column>
			</Sheet>
		</Section>
	)
}
