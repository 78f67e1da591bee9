import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { WEB_ROOT } from '../../../backend/lib/http/web-app.js'
import { meshFileIn } from '../../../backend/lib/identity/data-folder.js'
import { describeMesh } from '../../../backend/lib/identity/identity.js'
import { readMeshFile } from '../../../backend/lib/identity/mesh-file.js'
import { joinAddress } from '../../../backend/lib/mesh/address.js'
import {
	DOCTOR_PATH,
	doctorAuthorization,
} from '../../../backend/lib/nodes/doctor-route.js'
import { found, missing, problem } from './finding.js'

const ANSWER_TIMEOUT_MS = 3000

const BRIDGE_PROBLEMS = {
	needs_key: 'paused: give the node the team key on the Mesh tab',
	no_radio: 'on, but the node was started without --lora',
	no_address: 'on, but the node was started without --tak',
	searching: 'the radio does not answer: check its cable and protocol',
	refused: 'the radio does not keep its settings',
	no_region: 'the radio has no region: set one with the Meshtastic app',
	not_silent: 'dark, but MeshCore firmware still answers direct messages',
	failed: 'cannot use its address: the node’s log has the cause',
}

function bridge(subject, state, whenOn) {
	if (BRIDGE_PROBLEMS[state]) return problem(subject, BRIDGE_PROBLEMS[state])
	return found(subject, state === 'off' ? 'off' : `${state}, ${whenOn}`)
}

function neighbour({ name, host, rttMs, lossOut, throughputKbps }) {
	const figures = [
		Number.isFinite(rttMs) && `${Math.round(rttMs)} ms`,
		`${Math.round(100 * lossOut)}% loss`,
		throughputKbps && `${Math.round(throughputKbps)} kbit/s`,
	]
	return found(
		'Neighbour',
		`${name} at ${host}: ${figures.filter(Boolean).join(', ')}`,
	)
}

function describeRunning(node, where) {
	const { neighbours, silentNodes, otherMeshes } = node
	return [
		found('Node', `${node.name} is running at ${where}`),
		node.hasTeam
			? found('Team', 'created')
			: missing(
					'Team',
					'none yet: open the app on the first node and create it',
				),
		...neighbours.map(neighbour),
		neighbours.length === 0 &&
			missing(
				'Neighbour',
				'none: give each node the same mesh file, or name one with --peer',
			),
		silentNodes.length > 0 && problem('Silent nodes', silentNodes.join(', ')),
		...otherMeshes.map(({ host }) =>
			problem(
				'Other mesh',
				`heard at ${host}: run mesh-team node join there if it is yours`,
			),
		),
		bridge('LoRa bridge', node.loraState, node.loraProtocol),
		bridge('TAK bridge', node.takState, node.takAddress),
	].filter(Boolean)
}

async function running({ host, port }, meshSecret) {
	const isEverywhere = !host || ['0.0.0.0', '::'].includes(host)
	const where = joinAddress(isEverywhere ? '127.0.0.1' : host, port)
	const response = await fetch(`http://${where}${DOCTOR_PATH}`, {
		headers: { authorization: doctorAuthorization(meshSecret) },
		signal: AbortSignal.timeout(ANSWER_TIMEOUT_MS),
	}).catch(() => undefined)
	if (!response) {
		return [
			missing(
				'Node',
				`none answers at ${where}: start it to see its neighbours`,
			),
		]
	}
	const node = await response.json().catch(() => undefined)
	if (response.ok && node?.neighbours) return describeRunning(node, where)
	return [
		problem(
			'Node',
			`${where} is not a node of this mesh: check --data and --port`,
		),
	]
}

async function meshAndNode(options) {
	const path = options.mesh ?? meshFileIn(options.data)
	if (!options.mesh && !existsSync(path)) {
		const advice =
			'the first start makes a new mesh, unless you run mesh-team node join'
		return [missing('Mesh file', `none in ${options.data}: ${advice}`)]
	}
	let meshSecret
	try {
		meshSecret = readMeshFile(path)
	} catch (error) {
		return [problem('Mesh file', error.message)]
	}
	return [
		found('Mesh file', `mesh ${describeMesh(meshSecret).meshId} in ${path}`),
		...(await running(options, meshSecret)),
	]
}

export const examineNode = async (options) => [
	found('Node.js', process.version),
	existsSync(join(WEB_ROOT, 'index.html'))
		? found('Web app', 'built')
		: missing('Web app', 'not built: run npm run setup'),
	...(await meshAndNode(options)),
]
