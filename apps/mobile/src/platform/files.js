import { Directory, File, Paths } from 'expo-file-system'

const folder = () => new Directory(Paths.document, 'team-files')

export const files = {
	async read(name) {
		const file = new File(folder(), name)
		return file.exists ? file.bytes() : undefined
	},

	// Moved into place, so a crash or a full phone leaves no half-written file under the name.
	async write(name, bytes) {
		folder().create({ idempotent: true })
		const draft = new File(folder(), `${name}.part`)
		draft.write(bytes)
		draft.moveSync(new File(folder(), name), { overwrite: true })
	},

	async delete(name) {
		const file = new File(folder(), name)
		if (file.exists) file.delete()
	},

	async clear() {
		if (folder().exists) folder().delete()
	},
}
