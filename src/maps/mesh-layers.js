import { UserError } from '../errors.js'
import { TEXTS } from '../texts.js'

const LISTING_KEY = 'layers/mesh'
/** A Raspberry Pi reads a large file slowly, and a far node answers slowly. */
const PATIENT = { timeoutMs: 30 * 60_000 }

const lostNode = (cause) =>
	new UserError('transfer_failed', 'The transfer was cut off. Try again', {
		cause,
	})

/** The layers on the mesh's nodes, as last heard, and what can be asked of those nodes. */
export async function openMeshLayers({ link, teamData, files, onChange }) {
	const stored = (await teamData.get(LISTING_KEY)) ?? []
	let layers = new Map(stored.map((layer) => [layer.id, layer]))
	const list = () => [...layers.values()]
	// Only a convenience while away from a node, so a full phone may go without.
	const remember = () => teamData.set(LISTING_KEY, list()).catch(() => {})

	link.on('layer_progress', (layer) => {
		const isNews = layers.get(layer.id)?.state !== layer.state
		layers.set(layer.id, layer)
		if (isNews) remember()
		onChange()
	})
	link.on('layer_list', ({ ids }) => {
		const count = layers.size
		layers = new Map([...layers].filter(([id]) => ids.includes(id)))
		if (layers.size === count) return
		remember()
		onChange()
	})

	function needNode() {
		if (!link.isConnected) throw new UserError('no_node', TEXTS.noNode)
	}

	function urlOf(path, query = '') {
		needNode()
		const { baseUrl, token } = link.http
		return `${baseUrl}/layers${path}?token=${encodeURIComponent(token)}${query}`
	}

	async function ask(event, fields) {
		needNode()
		return link.request(event, fields, PATIENT)
	}

	return {
		list,
		get: (id) => layers.get(id),
		ask,
		tileUrl: (id) => urlOf(`/${id}/tiles/{z}/{x}/{y}`),

		async upload(picked, name, { signal, stage }) {
			const url = urlOf('', `&name=${encodeURIComponent(name)}`)
			const onProgress = stage('Sending')
			const { status, body } = await files
				.upload(picked, url, { signal, onProgress })
				.catch((error) => Promise.reject(lostNode(error)))
			if (status === 401) throw lostNode()
			const { id, message } = JSON.parse(body)
			if (status !== 202) throw new UserError('upload_refused', message)
			stage('Checking')
			await ask('layer_uploaded', { id })
			if (signal.aborted) await ask('layer_delete', { id })
			return layers.get(id)
		},

		async download({ id, sizeBytes, reach, holder }, intoId, job) {
			const url = urlOf(`/${id}/file`)
			if (reach === 'lost') {
				throw new UserError('node_unreachable', `${holder} is out of reach`)
			}
			const onProgress = job.stage('Saving')
			await files.download(intoId, url, {
				size: sizeBytes,
				signal: job.signal,
				onProgress,
			})
		},
	}
}
