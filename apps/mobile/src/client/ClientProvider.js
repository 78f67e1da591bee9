import { createContext, Fragment, useContext, useEffect } from 'react'
import { useStore } from 'zustand'
import { toast } from '@/ui'

const ClientContext = createContext(null)

export function ClientProvider({ client, children }) {
	useEffect(() => {
		const show = ({ text, detail }) => toast(text, detail)
		client.events.on('notice', show)
		return () => client.events.off('notice', show)
	}, [client])

	return <ClientContext value={client}>{children}</ClientContext>
}

/** Renders again when the features are rebuilt, since `client.chat` and the like are then new. */
export function useClient() {
	const client = useContext(ClientContext)
	useStore(client.features)
	return client
}

const generations = new WeakMap()
let rebuilds = 0

function generationOf(features) {
	if (!generations.has(features)) generations.set(features, rebuilds++)
	return generations.get(features)
}

/** Starts its children afresh when the team changes, so no draft or selection carries over. */
export function PerTeam({ children }) {
	const generation = useStore(useClient().features, generationOf)
	return <Fragment key={generation}>{children}</Fragment>
}
