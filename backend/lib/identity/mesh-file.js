import { readFileSync } from 'node:fs'
import * as v from 'valibot'
import { UserError } from '../../../src/errors.js'
import { newerData, NODE_FORMAT_VERSION } from '../database.js'
import { causeOf, writeFileDurably } from '../disk.js'

const meshFileSchema = v.pipe(
	v.string(),
	v.parseJson(),
	v.object({ format: v.number(), secret: v.optional(v.unknown()) }),
)
const secretSchema = v.pipe(v.string(), v.trim(), v.regex(/^[\da-f]{64}$/i))

/** The mesh's secret. */
export function readMeshFile(path) {
	let text
	try {
		text = new TextDecoder().decode(readFileSync(path))
	} catch (error) {
		throw new UserError(
			'mesh_file',
			`Cannot read the mesh file ${path}: ${causeOf(error)}`,
		)
	}
	const file = v.safeParse(meshFileSchema, text)
	if (file.success && file.output.format > NODE_FORMAT_VERSION) {
		throw newerData(path)
	}
	const secret = v.safeParse(secretSchema, file.success && file.output.secret)
	if (secret.success) return new Uint8Array(Buffer.from(secret.output, 'hex'))
	throw new UserError(
		'not_a_mesh_file',
		`${path} is not a mesh file. Copy mesh.json, unchanged, from the first node’s data folder`,
	)
}

export function writeMeshFile(path, meshSecret) {
	const secret = Buffer.from(meshSecret).toString('hex')
	const file = { format: NODE_FORMAT_VERSION, secret }
	writeFileDurably(path, `${JSON.stringify(file, null, '\t')}\n`)
}
