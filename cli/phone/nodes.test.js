import assert from 'node:assert/strict'
import { test } from 'node:test'
import { spawnPhone, until } from '../../testing/index.js'
import { startTestMesh } from '../../testing/mesh.js'

test('the phone lists nodes, and pings and configures one by its name', async (t) => {
	const names = ['base', 'Ridge']
	const { nodes, links } = await startTestMesh(t, {
		nodeOptions: (index) => ({ name: names[index] }),
	})
	const phone = await spawnPhone(t, nodes[0])
	const newest = () => phone.matching('nodes').at(-1)?.nodes

	phone.send({ do: 'ping', node: 'ridge' })
	const { rttMs, qualityPct } = await phone.waitFor('pong', { node: 'ridge' })
	assert.ok(rttMs > 0 && qualityPct > 0)
	assert.deepEqual(
		newest().map(({ name, hops }) => [name, hops]),
		[
			['base', 0],
			['Ridge', 1],
		],
	)

	phone.send({ do: 'configure', node: 'Ridge', privacyMode: 'limited' })
	await until(() => newest()[1].privacyMode === 'limited')

	phone.send({ do: 'ping', node: 'rigde' })
	await phone.waitFor('notice', {
		text: 'No node is called rigde. There are: base, Ridge',
	})

	links[0].cut()
	phone.send({ do: 'ping', node: 'Ridge' })
	assert.equal(await phone.end(), 0)
	assert.equal(
		phone.matching('pong', { node: 'Ridge', error: 'No reply' }).length,
		1,
	)
})
