import { MAX_ZONE_POINTS } from '@core/annotations/fields'
import { useState } from 'react'
import { showError } from '@/ui'

const isDot = ({ kind }) => kind === 'own' || kind === 'teammate'

/**
 * What is open over the map, and what a tap on the map then means. A panel is
 * `{ type }` and one of: `ids` (team), `id` and `goThere` (dot, annotation), `name`, `points`
 * and `editing` (tool), or `draft` (marker-form, zone-form).
 */
export function usePanel(scene, annotations) {
	const [panel, setPanel] = useState(null)
	const { camera, pins } = scene
	const close = () => setPanel(null)

	function startTool(name, { points = [], editing } = {}) {
		// A map that moves by itself would shift under the next tap.
		camera.release()
		setPanel({ type: 'tool', name, points, editing })
	}

	function placeMarker({ lat, lon }, editing) {
		if (!editing) return setPanel({ type: 'marker-form', draft: { lat, lon } })
		annotations
			.saveMarker({ id: editing, lat, lon })
			.then((id) => setPanel({ type: 'annotation', id }), showError)
	}

	function addToolPoint(point) {
		const { name, points, editing } = panel
		if (name === 'marker') return placeMarker(point, editing)
		if (name === 'measure')
			return setPanel({
				...panel,
				points: points.length === 1 ? [points[0], point] : [point],
			})
		if (points.length < MAX_ZONE_POINTS)
			setPanel({ ...panel, points: [...points, point] })
	}

	function press(point) {
		if (panel?.type === 'tool') {
			// Measuring to a teammate or a marker means exactly to them.
			const [target] =
				panel.name === 'measure'
					? pins.pinsAt(point, camera.view, { labels: false })
					: []
			return addToolPoint(
				target && target.kind !== 'zone' ? pins.placeOf(target.id) : point,
			)
		}
		const hit = pins.pinsAt(point, camera.view)
		if (hit.length > 1) setPanel({ type: 'team', ids: hit.map(({ id }) => id) })
		else if (hit.length)
			setPanel({ type: isDot(hit[0]) ? 'dot' : 'annotation', id: hit[0].id })
		else close()
	}

	return {
		panel,
		open: setPanel,
		close,
		startTool,
		addToolPoint,
		press,
		longPress: (point) => panel?.type !== 'tool' && placeMarker(point),
	}
}

/** What an unsaved marker or zone, or a tool in use, shows on the map. */
export function toolOnMap(panel) {
	if (panel?.type === 'tool') return panel
	if (!panel?.draft || panel.draft.id) return null
	return panel.type === 'marker-form'
		? { name: 'marker', points: [panel.draft] }
		: {
				name: 'zone',
				points: panel.draft.points.map(([lat, lon]) => ({ lat, lon })),
			}
}
