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
	function zoomTo({ id, savedAs, bbox, minZoom, tileSize }) {
		client.layers.setShown(savedAs ?? id, true)
		// Tiles of 512 pixels first show one level later than those of 256.
		zoomToBox(bbox, { minZoom: (minZoom ?? 0) + (tileSize > 256 ? 1 : 0) })
		router.dismissTo('/')
	}

	return { layers, connected, actions: client.layers, zoomTo }
}
