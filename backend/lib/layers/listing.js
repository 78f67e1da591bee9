import * as v from 'valibot'
import { toPhone } from '../../../src/maps/events.js'

const rowSchema = v.object(toPhone.layer_progress.fields)

/** Keeps this node's phones told of every layer on the mesh, sending only what changed. */
export function tellPhones({ phones, identity }, { library, catalog }) {
	let told = new Map()

	const rows = () =>
		[
			...library
				.list()
				.map((layer) => ({ ...layer, holder: identity.name, reach: 'here' })),
			...catalog.list().map(({ holder, ...layer }) => ({
				...layer,
				holder: holder.name ?? holder.id,
				reach: holder.reachable ? 'far' : 'lost',
			})),
		].map((row) => v.parse(rowSchema, row))

	function update() {
		const before = told
		const current = rows()
		told = new Map(current.map((row) => [row.id, JSON.stringify(row)]))
		for (const row of current) {
			if (before.get(row.id) !== told.get(row.id)) {
				phones.broadcast('layer_progress', row)
			}
		}
		const ids = [...told.keys()]
		if (String(ids) !== String([...before.keys()])) {
			phones.broadcast('layer_list', { ids })
		}
	}

	update()
	library.on('change', update)
	catalog.on('change', update)
	phones.on('admitted', (phone) => {
		const current = rows()
		for (const row of current) phone.send('layer_progress', row)
		phone.send('layer_list', { ids: current.map(({ id }) => id) })
	})
}
