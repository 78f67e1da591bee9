import { TEXTS } from '@core/texts'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { Button, EmptyState } from '@/ui'
import { openConnection } from './open-connection'

export function useIsStandalone() {
	return useStore(useClient().link.store, ({ state }) => state === 'standalone')
}

export function NeedsNode({ icon, text, children }) {
	const client = useClient()
	if (!useIsStandalone()) return children
	return (
		<EmptyState
			icon={icon}
			title={TEXTS.needsNode}
			text={text}
			testID="needs-node"
		>
			<Button label="Connect" onPress={() => openConnection(client)} />
		</EmptyState>
	)
}
