import { existsSync, mkdirSync, readFileSync } from 'node:fs'
import { basename, join } from 'node:path'
import { UserError } from '../../../src/errors.js'
import { KEY_BYTES } from '../../../src/keys/signing.js'
import { openDatabase } from '../database.js'
import { inDataFolder, writeFileDurably } from '../disk.js'
import { nodeCrypto } from '../node-crypto.js'
import { allowCreatingTeam, requestReset } from '../team/index.js'
import { describeMesh } from './identity.js'
import { readMeshFile, writeMeshFile } from './mesh-file.js'

export const meshFileIn = (dataDir) => join(dataDir, 'mesh.json')

// A folder for each mesh, so joining another neither leaks this one's data nor loses it.
const meshDirOf = (dataDir, meshSecret) =>
	join(dataDir, `mesh-${describeMesh(meshSecret).meshId}`)

// Names the mesh folder that the node last ran on, which `--mesh` may have chosen.
const pointerIn = (dataDir) => join(dataDir, 'current')
const databaseIn = (dir) => join(dir, 'node.db')

function openMeshDir(dataDir, meshSecret) {
	const dir = meshDirOf(dataDir, meshSecret)
	mkdirSync(dir, { recursive: true, mode: 0o700 })
	const database = openDatabase(databaseIn(dir))
	writeFileDurably(pointerIn(dataDir), basename(dir))
	return { dir, meshSecret, ...database }
}

/** Opens a node's data: `{ dir, meshSecret, db, meta }`. With no mesh file, it starts a mesh. */
export function openDataFolder({ dataDir, meshFile }) {
	const path = meshFile ?? meshFileIn(dataDir)
	return inDataFolder(dataDir, () => {
		if (meshFile || existsSync(path)) {
			return openMeshDir(dataDir, readMeshFile(path))
		}
		const data = openMeshDir(dataDir, nodeCrypto.randomBytes(KEY_BYTES))
		allowCreatingTeam(data.meta)
		writeMeshFile(path, data.meshSecret)
		return data
	})
}

function keepEarlierMeshFile(dataDir) {
	try {
		const earlier = readMeshFile(meshFileIn(dataDir))
		const dir = meshDirOf(dataDir, earlier)
		if (existsSync(dir)) writeMeshFile(meshFileIn(dir), earlier)
	} catch (error) {
		// Joining is how a damaged file is mended.
		if (error.code !== 'not_a_mesh_file') throw error
	}
}

/** Returns the mesh's id. The earlier mesh's file is kept beside its data. */
export function joinMesh({ dataDir, meshFile }) {
	const meshSecret = readMeshFile(meshFile)
	const path = meshFileIn(dataDir)
	inDataFolder(dataDir, () => {
		if (existsSync(path)) keepEarlierMeshFile(dataDir)
		openMeshDir(dataDir, meshSecret).db.close()
		writeMeshFile(path, meshSecret)
	})
	return describeMesh(meshSecret).meshId
}

/** A running node acts on it within a second, and a stopped one when it starts. */
export function resetTeam({ dataDir, erase }) {
	if (!existsSync(pointerIn(dataDir))) {
		throw new UserError(
			'no_node_data',
			`No node has run in ${dataDir}. Name its folder with --data`,
		)
	}
	inDataFolder(dataDir, () => {
		const dir = join(dataDir, readFileSync(pointerIn(dataDir), 'utf8'))
		const { db, meta } = openDatabase(databaseIn(dir))
		requestReset(meta, { erase })
		db.close()
	})
}
