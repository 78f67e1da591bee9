// Exports the app for browsers into dist/web, which the node serves.
import { spawnSync } from 'node:child_process'
import { createHash } from 'node:crypto'
import * as fs from 'node:fs'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import { parseArgs, promisify } from 'node:util'
import zlib from 'node:zlib'
import { listOfflineFiles } from './list-offline-files.js'

const root = fileURLToPath(new URL('..', import.meta.url))
const app = path.join(root, 'apps/mobile')
const output = path.join(root, 'dist/web')
const draft = path.join(root, 'dist/web.draft')
const stampFile = path.join(root, 'dist/web.stamp')

const INPUTS = [
	'src',
	'package-lock.json',
	'scripts/build-web.js',
	'scripts/list-offline-files.js',
	...['src', 'assets', 'public', 'package-lock.json'].map(inApp),
	...fs
		.readdirSync(app)
		.filter((name) => name.endsWith('.js'))
		.map(inApp),
]
// Metro cannot bundle a worker, so these are served as they come.
const MAPLIBRE_WORKER = ['maplibre-gl-worker.mjs', 'maplibre-gl-shared.mjs']
// Not sounds: players ask for them by range, and a browser cannot cache one address in both forms.
const COMPRESSIBLE = /\.(m?js|css|html|json|geojson|svg|ttf|wasm|pbf)$/
const QUICK_BROTLI_QUALITY = 4

function inApp(name) {
	return `apps/mobile/${name}`
}

function filesIn(target) {
	if (fs.statSync(target).isFile()) return [target]
	return fs
		.readdirSync(target, { recursive: true })
		.map((name) => path.join(target, name))
		.filter((file) => fs.statSync(file).isFile())
		.sort()
}

function hashInputs() {
	const hash = createHash('sha256')
	for (const file of INPUTS.flatMap((name) => filesIn(path.join(root, name)))) {
		if (file.endsWith('.test.js')) continue
		hash.update(path.relative(root, file)).update(fs.readFileSync(file))
	}
	return hash.digest('hex')
}

function exportApp() {
	const expo = path.join(app, 'node_modules/expo/bin/cli')
	const { status, stdout, stderr } = spawnSync(
		process.execPath,
		[expo, 'export', '--platform', 'web', '--output-dir', draft],
		{
			cwd: app,
			encoding: 'utf8',
			env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
		},
	)
	if (status === 0) return
	console.error(`${stdout}${stderr}\nThe web app did not build.`)
	process.exit(1)
}

function copyMapWorker() {
	for (const name of MAPLIBRE_WORKER) {
		fs.cpSync(
			path.join(app, 'node_modules/maplibre-gl/dist', name),
			path.join(draft, 'maplibre', name),
		)
	}
}

/** Done here once, so that a Raspberry Pi never compresses. */
async function compress(file, quality) {
	const bytes = fs.readFileSync(file)
	const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: quality }
	const [brotli, gzip] = await Promise.all([
		promisify(zlib.brotliCompress)(bytes, { params }),
		promisify(zlib.gzip)(bytes),
	])
	fs.writeFileSync(`${file}.br`, brotli)
	fs.writeFileSync(`${file}.gz`, gzip)
}

const { quick } = parseArgs({ options: { quick: { type: 'boolean' } } }).values
const hash = hashInputs()
const stamp = quick ? `${hash} quick` : hash
const built =
	fs.existsSync(output) &&
	fs.existsSync(stampFile) &&
	fs.readFileSync(stampFile, 'utf8')

if (built !== stamp && built !== hash) {
	console.log('Building the web app')
	fs.rmSync(draft, { recursive: true, force: true })
	exportApp()
	copyMapWorker()
	listOfflineFiles({ folder: draft, files: filesIn(draft), version: hash })
	const quality = quick
		? QUICK_BROTLI_QUALITY
		: zlib.constants.BROTLI_MAX_QUALITY
	await Promise.all(
		filesIn(draft)
			.filter((file) => COMPRESSIBLE.test(file))
			.map((file) => compress(file, quality)),
	)
	fs.rmSync(output, { recursive: true, force: true })
	fs.renameSync(draft, output)
	fs.writeFileSync(stampFile, stamp)
}
