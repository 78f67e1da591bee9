import { execFileSync } from 'node:child_process'
import { Bonjour } from 'bonjour-service'
import { withCleanup } from '../bench/lib/with-cleanup.js'
import { spawnCli, spawnNode, spawnPhone, until } from './index.js'

const ip = (line) => execFileSync('ip', line.split(' '))

/** Hosts on one bridge, each in its own namespace, with no default route. */
function createLan(size) {
	execFileSync('mount', ['-t', 'tmpfs', 'none', '/run'])
	ip('link add lan type bridge mcast_snooping 0')
	ip('addr add 10.41.0.100/24 dev lan')
	ip('link set lan up')
	return Array.from({ length: size }, (_, index) => {
		const [name, address] = [`host${index}`, `10.41.0.${index + 1}`]
		ip(`netns add ${name}`)
		ip(`link add to${index} type veth peer name wifi netns ${name}`)
		ip(`link set to${index} master lan up`)
		ip(`-n ${name} addr add ${address}/24 dev wifi`)
		ip(`-n ${name} link set wifi up`)
		ip(`-n ${name} link set lo up`)
		return { address, prefix: ['ip', 'netns', 'exec', name] }
	})
}

const untilLogged = (node, pattern) =>
	node.until(() => node.lines.find((line) => pattern.test(line)))

async function browse(count) {
	const bonjour = new Bonjour({ interface: '10.41.0.100', bind: '0.0.0.0' })
	const { services } = bonjour.find({ type: 'mesh-team' })
	await until(() => services.length >= count)
	bonjour.destroy()
	return services.map(({ addresses, port }) => `${addresses}:${port}`).sort()
}

/**
 * Switches on three nodes with default settings, joins them, and reports what was seen.
 * It broadcasts, so it is only for use inside `runIsolated`.
 */
export const switchOnThreeNodes = () =>
	withCleanup(async (t) => {
		const hosts = createLan(3)
		const defaults = { host: '0.0.0.0', port: 4780, meshPort: 4781 }
		const [first, ...others] = await Promise.all(
			hosts.map(({ prefix }, index) =>
				spawnNode(t, { ...defaults, prefix, name: `node-${index}` }),
			),
		)
		const warning = await untilLogged(first, /another mesh/)

		const joined = await Promise.all(
			others.map(async (node) => {
				await spawnCli(t, [
					'node',
					'join',
					first.meshFile,
					'--data',
					node.dataDir,
				]).exited
				return node.restart()
			}),
		)
		await Promise.all(
			[first, ...joined].map((node) => untilLogged(node, / 3 of 3 nodes/)),
		)

		const alpha = await spawnPhone(t, hosts[0])
		await untilLogged(joined[1], /key id/)
		const bravo = await spawnPhone(t, hosts[2], { callsign: 'Bravo' })
		alpha.send({ do: 'say', text: 'one mesh' })
		const { text } = await bravo.waitFor('message')
		return { warning, text, advertised: await browse(3) }
	})
