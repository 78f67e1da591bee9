import { router } from 'expo-router'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'
import { zoomToBox } from '@/features/map/map-view'

export function useLayers() {
	const client = useClient()
	const layers = useStore(client.layers.store, (state) => state.layers)
	const connected = useStore(
		client.link.store,
		({ state }) => state === 'connected',
	)

	/** Switches the layer on, and brings the map to it. */
	function zoomTo({ id, savedAs, bbox, minZoom }) {
		client.layers.setShown(savedAs ?? id, true)
		zoomToBox(bbox, { minZoom: minZoom ?? undefined })
		router.dismissTo('/')
	}

	return { layers, connected, actions: client.layers, zoomTo }
}
