import { statSync } from 'node:fs'
import { UserError } from '../src/errors.js'

async function inspect(path) {
	if (!statSync(path, { throwIfNoEntry: false })?.isFile()) {
		throw new UserError('no_file', `There is no file at ${path}`)
	}
	const { diskFile } = await import('../backend/lib/layers/disk-file.js')
	const { readMapFile } = await import('../src/maps/importer/index.js')
	const { summary } = await readMapFile(await diskFile(path))
	const { ranges, ...shown } = summary
	console.log(JSON.stringify(shown))
}

export function register(program) {
	program
		.command('maps')
		.description('work with map files')
		.command('inspect')
		.description('print what an .mbtiles or .kmz would draw, as JSON')
		.argument('<file>', 'an .mbtiles or .kmz file')
		.action(inspect)
}
