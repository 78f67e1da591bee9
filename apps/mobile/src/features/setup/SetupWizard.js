import { router } from 'expo-router'
import { useCallback, useEffect, useState } from 'react'
import { useClient } from '@/client/ClientProvider'
import { confirmStandalone } from '@/features/link/ConnectionScreen'
import { onDismissKey } from '@/platform/dismiss-key'
import { showError } from '@/ui'
import { CallsignStep } from './CallsignStep'
import { NodeStep } from './NodeStep'
import { PassphraseStep } from './PassphraseStep'
import { PermissionsStep } from './PermissionsStep'

const STEPS = [CallsignStep, PermissionsStep, PassphraseStep, NodeStep]

export function SetupWizard() {
	const client = useClient()
	const [index, setIndex] = useState(0)
	const [passphrase, setPassphrase] = useState('')
	const [wasOnTeam] = useState(
		() =>
			client.team.store.getState().joined &&
			client.link.store.getState().state !== 'standalone',
	)

	const back = useCallback(() => setIndex((now) => Math.max(0, now - 1)), [])
	useEffect(() => (index > 0 ? onDismissKey(back) : undefined), [index, back])

	async function finish() {
		await client.profile.update({ setupDone: true }).catch(showError)
		router.dismissTo('/')
	}

	// Someone who only came back to look must not drop off the team's map unawares.
	async function exit() {
		if (!wasOnTeam || (await confirmStandalone())) client.link.disconnect()
		await finish()
	}

	const Step = STEPS[index]
	return (
		<Step
			wizard={{
				number: index + 1,
				count: STEPS.length,
				back: index > 0 ? back : undefined,
				next: () => setIndex(index + 1),
				exit,
				finish,
			}}
			passphrase={passphrase}
			onPassphrase={setPassphrase}
		/>
	)
}
