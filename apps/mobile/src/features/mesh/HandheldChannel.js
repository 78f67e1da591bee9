import * as Clipboard from 'expo-clipboard'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useClient } from '@/client/ClientProvider'
import { space } from '@/theme'
import { Button, Row, Sheet, showError, Text, toast } from '@/ui'

const WHERE = {
	meshtastic:
		'In the Meshtastic app, make this the handheld’s primary channel.',
	meshcore: 'In the MeshCore app, join a private channel with this key.',
}

/** The team's private channel, spelt as the handheld's own app takes it. */
export function HandheldChannel({ protocol }) {
	const { nodes } = useClient()
	const [channel, setChannel] = useState()

	const copy = () =>
		Clipboard.setStringAsync(channel.key).then(
			(copied) => toast(copied ? 'Key copied' : 'Select the key to copy it'),
			showError,
		)

	return (
		<>
			<Row
				title="Set up a handheld"
				onPress={() => setChannel(nodes.loraChannel(protocol))}
				chevron
				testID="handheld-channel"
			/>
			<Sheet
				open={Boolean(channel)}
				onClose={() => setChannel(undefined)}
				title="Private channel"
			>
				<Text>{WHERE[protocol]} The key changes with the passphrase.</Text>
				<Row title="Name" value={channel?.name} />
				<Text selectable medium style={styles.key} testID="handheld-key">
					{channel?.key}
				</Text>
				<Button label="Copy key" variant="secondary" onPress={copy} />
			</Sheet>
		</>
	)
}

const styles = StyleSheet.create({ key: { marginVertical: space.lg } })
