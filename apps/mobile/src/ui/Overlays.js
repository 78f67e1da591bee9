import { useEffect, useId } from 'react'
import { useStore } from 'zustand'
import { ConfirmDialog } from './ConfirmDialog'
import { overlayStore } from './overlay-store'
import { Toasts } from './Toasts'

/** Draws toasts and questions. A modal covers all else, so each has one of these and the newest draws. */
export function Overlays() {
	const host = useId()
	const { hosts, toasts, questions } = useStore(overlayStore)

	useEffect(() => {
		overlayStore.setState((state) => ({ hosts: [...state.hosts, host] }))
		return () =>
			overlayStore.setState((state) => ({
				hosts: state.hosts.filter((other) => other !== host),
			}))
	}, [host])

	if (hosts.at(-1) !== host) return null
	const [question] = questions
	return (
		<>
			{question && <ConfirmDialog key={question.id} {...question} />}
			<Toasts toasts={toasts} />
		</>
	)
}
