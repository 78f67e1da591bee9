import { systemClock } from '@core/clock/system-clock'
import { Scene } from '@core/scene/scene'
import { useEffect, useState } from 'react'
import { useClient } from '@/client/ClientProvider'
import { shareCamera } from './map-view'
import { SHAPE_INTERVAL_MS } from './renderer/MapRenderer'
import { useMapShown } from './use-map-shown'

const FRAMES = {
	request: (draw) => requestAnimationFrame(draw),
	cancel: (request) => cancelAnimationFrame(request),
}
/** Following someone moves the view every second, and the next start finds them anyway. */
const SAVE_FOLLOWED_VIEW_AFTER_MS = 30_000

function rememberView(camera, preferences) {
	let timer = null
	function save() {
		clearTimeout(timer)
		timer = null
		const { lat, lon, zoom, bearing } = camera.store.getState().restingView
		// A view that a full phone forgets is not worth a message.
		preferences
			.update({
				lastView: { lat, lon, zoom, bearing, following: camera.following },
			})
			.catch(() => {})
	}
	const unsubscribe = camera.store.subscribe((now, before) => {
		if (
			now.restingView === before.restingView &&
			now.following === before.following
		)
			return
		const isDrifting =
			now.following &&
			now.following === before.following &&
			now.restingView.zoom === before.restingView.zoom
		if (isDrifting) timer ??= setTimeout(save, SAVE_FOLLOWED_VIEW_AFTER_MS)
		else save()
	})
	return () => {
		unsubscribe()
		clearTimeout(timer)
	}
}

/** The scene for this screen. It runs only while the map can be seen. */
export function useScene() {
	const client = useClient()
	const isShown = useMapShown()
	const [{ scene, preferences }] = useState(() => {
		const { positions, profile, roster } = client
		return {
			preferences: positions.preferences,
			scene: new Scene({
				client: { positions, profile, roster },
				clock: systemClock,
				frames: FRAMES,
				shapeIntervalMs: SHAPE_INTERVAL_MS,
				savedView: positions.preferences.store.getState().lastView,
			}),
		}
	})

	useEffect(() => shareCamera(scene.camera), [scene])
	useEffect(() => rememberView(scene.camera, preferences), [scene, preferences])
	useEffect(() => {
		if (!isShown) return undefined
		scene.start()
		return () => scene.stop()
	}, [scene, isShown])
	return scene
}
