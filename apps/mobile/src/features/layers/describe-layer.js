import { formatSize } from '@core/maps/format-size'
import { layerFiles } from '@/platform/layer-files'

const isVectorOnApple = ({ format }) => format === 'pbf' && layerFiles.flat
/** A .kmz is one file, not tiles, so it is drawn from a copy on the phone. */
export const mustBeSaved = ({ location, format }) =>
	location === 'node' && format === 'kmz'

export const canDraw = (layer) => !isVectorOnApple(layer) && !mustBeSaved(layer)

/** The layers to choose from. A copy on the phone stands in for the node's. */
export function pickable(layers) {
	const ready = layers.filter(({ state }) => state === 'ready')
	return ready.filter(({ savedAs }) => !ready.some(({ id }) => id === savedAs))
}

export const isWorking = ({ state }) =>
	state === 'queued' || state === 'downloading'

export function describeState({ state, activity, progressPct }) {
	if (state !== 'downloading') {
		return { queued: 'Queued', ready: 'Ready', error: 'Error' }[state]
	}
	const doing = activity ?? 'Downloading'
	return progressPct ? `${doing} ${progressPct}%` : `${doing}…`
}

export function describePlace({ location, holder, reach }) {
	if (location === 'phone') return 'On this phone'
	if (!holder) return 'To the node'
	return reach === 'lost' ? `On ${holder}, out of reach` : `On ${holder}`
}

export const describeSize = ({ sizeBytes }) =>
	sizeBytes ? formatSize(sizeBytes) : undefined

/** Why a ready layer does not show, where the reason is not the user's choice. */
export const describeLimit = (layer) =>
	isVectorOnApple(layer)
		? 'Vector tiles, which cannot be drawn on iOS'
		: undefined

export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ')
