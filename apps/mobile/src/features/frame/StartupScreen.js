import AppWindow from 'lucide-react-native/icons/app-window'
import Lock from 'lucide-react-native/icons/lock'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { openClient, startAfresh } from '@/client/startup'
import { confirmAndClear } from '@/features/settings/confirm-and-clear'
import { takeOver } from '@/platform/sole-instance'
import { Button, EmptyState, Screen, useAction } from '@/ui'

/** Says why the client is not running, and what to do about it. */
export function StartupScreen({ state, address, error }) {
	return (
		<Screen title="Mesh Team" scroll={false} testID={`startup-${state}`}>
			{state === 'insecure' && <Insecure address={address} />}
			{state === 'elsewhere' && <Elsewhere />}
			{state === 'failed' && <Failed error={error} />}
		</Screen>
	)
}

function Insecure({ address }) {
	return (
		<EmptyState
			icon={Lock}
			title="Use the secure address"
			text={`Browsers allow encryption, location and the microphone only on ${address}. The node makes its own certificate, so yours will warn you once. Choose Advanced, then continue.`}
		>
			<Button label="Open the secure page" role="link" href={address} />
		</EmptyState>
	)
}

function Elsewhere() {
	return (
		<EmptyState
			icon={AppWindow}
			title="Open in another tab"
			text="This browser is one teammate, so the app runs in one tab at a time."
		>
			<Button label="Use it here" onPress={takeOver} />
		</EmptyState>
	)
}

function Failed({ error }) {
	const retry = useAction(openClient)
	return (
		<EmptyState
			icon={TriangleAlert}
			title="The app could not open its data"
			text={error.message}
		>
			<Button label="Try again" busy={retry.busy} onPress={retry.run} />
			<Button
				label="Clear all data"
				variant="quiet"
				onPress={() => confirmAndClear(startAfresh)}
			/>
		</EmptyState>
	)
}
