import { useEffect, useMemo } from 'react'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { showError } from '@/ui'
import { createDrawnLayers } from './drawn-layers'

/** Everything that is switched on, bottom first, as the map's renderers take it. */
export function useLayerSources() {
	const client = useClient()
	const drawn = useMemo(() => createDrawnLayers(client, showError), [client])
	useEffect(() => drawn.start(), [drawn])
	return useStore(drawn.store, (state) => state.sources)
}
