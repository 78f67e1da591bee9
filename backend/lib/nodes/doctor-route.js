import { timingSafeEqual } from 'node:crypto'
import { deriveKey } from '../../../src/keys/signing.js'

export const DOCTOR_PATH = '/doctor'

/** Whoever can read the mesh file may ask. */
export const doctorAuthorization = (meshSecret) =>
	`Bearer ${Buffer.from(deriveKey(meshSecret, 'doctor')).toString('hex')}`

/** Tells `mesh-team node doctor` what only the running node knows. It holds no position or key. */
export function serveDoctor({ http, identity, mesh, team, bridges, crypto }) {
	const digest = (text) => crypto.sha256(Buffer.from(text))
	const expected = digest(doctorAuthorization(identity.meshSecret))

	http?.get(DOCTOR_PATH, ({ headers }, reply) => {
		if (!timingSafeEqual(digest(headers.authorization ?? ''), expected)) {
			return reply.code(401).send({ message: 'This needs the mesh file' })
		}
		const { loraProtocol, loraState, takState, takAddress } = bridges.status()
		return {
			name: identity.name,
			hasTeam: Boolean(team.record?.keyId),
			neighbours: mesh.neighbours(),
			silentNodes: mesh
				.graph()
				.nodes.filter(({ reachable }) => !reachable)
				.map(({ name }) => name),
			otherMeshes: mesh.otherMeshes(),
			...{ loraProtocol, loraState, takState, takAddress },
		}
	})
}
