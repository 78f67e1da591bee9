import { createStore } from 'zustand/vanilla'
import { UserError } from '../errors.js'
import { Jobs } from './jobs.js'
import { nameOfFile, newLayer } from './layer-record.js'
import { openMeshLayers } from './mesh-layers.js'
import { openPhoneLayers } from './phone-layers.js'

const SHOWN_KEY = 'layers/shown'

const byName = (a, b) =>
	a.name.localeCompare(b.name) || a.id.localeCompare(b.id)

/**
 * Map layers on this phone and on the mesh. Each of the store's `layers` has the fields of
 * fields.js, and `location`, `shown` and, while it is being worked on, `activity`. One on a node
 * has `holder`, `reach` and `savedAs`, the id of its copy here. That copy's `origin` points back.
 */
export async function createLayers(context) {
	const { ports, crypto, clock, link, deviceData, teamData } = context
	const files = ports.layerFiles
	const store = createStore(() => ({ layers: [] }))
	const choices = (await deviceData.get(SHOWN_KEY)) ?? {}
	const jobs = new Jobs({ clock, onChange: publish })
	const phone = await openPhoneLayers({ deviceData, files })
	const mesh = await openMeshLayers({
		link,
		teamData,
		files,
		onChange() {
			showNewNearLayers()
			publish()
		},
	})

	function publish() {
		const own = [
			...phone.list().map((layer) => ({ ...layer, location: 'phone' })),
			...jobs.list().filter(({ id }) => !phone.has(id)),
		].map((layer) => ({ ...layer, shown: choices[layer.id] ?? true }))
		const onNodes = mesh.list().map((layer) => ({
			...layer,
			location: 'node',
			shown: choices[layer.id] ?? false,
			savedAs: own.find(({ origin }) => origin === layer.id)?.id,
		}))
		store.setState({ layers: [...own, ...onNodes].sort(byName) })
	}

	/** A far node's layer waits to be chosen, since its tiles cost airtime. */
	function showNewNearLayers() {
		for (const { id, reach, format } of mesh.list()) {
			const isFree = reach === 'here' && format && format !== 'kmz'
			if (isFree && !(id in choices)) setShown(id, true)
		}
	}

	function setShown(id, shown) {
		choices[id] = shown
		publish()
		// The choice holds for now even if a full phone cannot store it.
		deviceData.set(SHOWN_KEY, choices).catch(() => {})
	}

	/** Resolves to the new layer, or to undefined if it was deleted on the way. */
	function importFile(picked, location = 'phone') {
		const name = nameOfFile(picked.name)
		const layer = newLayer(crypto, { name, sizeBytes: picked.size })
		const work = (job) => {
			if (location === 'node') return mesh.upload(picked, name, job)
			job.stage('Copying')
			return phone.add(layer, () => files.add(layer.id, picked), job)
		}
		return jobs.run({ ...layer, location }, work)
	}

	/** Copies a node's layer here, to be used with no node. */
	async function saveToPhone(id) {
		const source = mesh.get(id)
		if (source?.state !== 'ready') {
			throw new UserError('no_layer', 'That layer is not ready on the mesh')
		}
		if (store.getState().layers.some(({ origin }) => origin === id)) return
		const { name, kind, sizeBytes } = source
		const layer = newLayer(crypto, { name, kind, sizeBytes, origin: id })
		return jobs.run({ ...layer, location: 'phone' }, (job) =>
			phone.add(layer, () => mesh.download(source, layer.id, job), job),
		)
	}

	async function remove(id) {
		if (!jobs.has(id) && !phone.has(id)) {
			await mesh.ask('layer_delete', { id })
			return
		}
		await jobs.cancel(id)
		if (phone.has(id)) await phone.remove(id)
		publish()
	}

	publish()
	return {
		store,
		importFile,
		saveToPhone,
		remove,
		setShown,
		tileUrl: mesh.tileUrl,
		/** A region is `{ kind, bbox, minZoom, maxZoom }`. Gives `{ tiles, sizeBytes, maxZoom }`. */
		estimateRegion: (region) => mesh.ask('layer_estimate', region),
		downloadRegion: (region, { confirmed = false } = {}) =>
			mesh.ask('layer_request', { ...region, confirmed }),
		retry: (id) => mesh.ask('layer_retry', { id }),
		close: jobs.cancelAll,
		async erase() {
			await jobs.cancelAll()
			await phone.erase()
		},
	}
}
