// Runs every test layer, or those named: npm test -- lint node
import { mkdtempSync, readdirSync, rmSync } from 'node:fs'
import { availableParallelism, tmpdir } from 'node:os'
import { join } from 'node:path'
import { ensureChromium } from './lib/ensure-chromium.js'
import { APP, fail, ROOT, run, runNode } from './lib/run.js'

const WORKERS = Math.min(4, availableParallelism())
/** Ends a test file that hangs, long before CI would. */
const FILE_TIMEOUT_MS = 300_000

function nodeTests(folders, { suffix = '.test.js', concurrency, env }) {
	const files = folders.flatMap((folder) =>
		readdirSync(join(ROOT, folder), { recursive: true })
			.filter((file) => file.endsWith(suffix))
			.map((file) => join(folder, file)),
	)
	const flags = [
		'--test',
		'--test-reporter=spec',
		`--test-concurrency=${concurrency}`,
		...(env ? [] : [`--test-timeout=${FILE_TIMEOUT_MS}`]),
	]
	return runNode([...flags, ...files], { env })
}

async function exportNativeBundles() {
	const output = mkdtempSync(join(tmpdir(), 'mesh-team-bundles-'))
	const succeeded = await runNode(
		[
			...['node_modules/expo/bin/cli', 'export', '--output-dir', output],
			...['--platform', 'ios', '--platform', 'android'],
			// Hermes ships no compiler for Arm hosts.
			...(process.arch === 'x64' ? [] : ['--no-bytecode']),
		],
		{ cwd: APP },
	)
	rmSync(output, { recursive: true, force: true })
	return succeeded
}

async function browserTests() {
	await ensureChromium()
	return nodeTests(['e2e'], { concurrency: 2 })
}

const NODE_FOLDERS = ['src', 'backend', 'cli', 'testing', 'bench']

const LAYERS = {
	lint: () => run('npm', ['run', '--silent', 'lint']),
	// These mostly wait on sockets and timers, so more can run than there are cores.
	node: () => nodeTests(NODE_FOLDERS, { concurrency: WORKERS + 1 }),
	app: () =>
		runNode(['node_modules/jest/bin/jest.js', `--maxWorkers=${WORKERS}`], {
			cwd: APP,
		}),
	bundles: exportNativeBundles,
	browser: browserTests,
}

const ON_REQUEST = {
	fuzz: () =>
		nodeTests(NODE_FOLDERS, {
			suffix: '.fuzz.test.js',
			concurrency: WORKERS,
			env: { FUZZ_RUNS: process.env.FUZZ_RUNS ?? '20000' },
		}),
	package: () =>
		runNode(['--test', '--test-reporter=spec', 'scripts/check-package.js']),
}

const known = { ...LAYERS, ...ON_REQUEST }
const asked = process.argv.slice(2)
const unknown = asked.find((name) => !Object.hasOwn(known, name))
if (unknown) {
	fail(`No layer "${unknown}". Choose from ${Object.keys(known).join(', ')}`)
}

const results = []
async function runInTurn(names) {
	for (const name of names) {
		console.log(`\n=== ${name}`)
		const started = performance.now()
		const passed = await known[name]()
		const seconds = Math.round((performance.now() - started) / 1000)
		const line = `${name}: ${passed ? 'ok' : 'FAILED'}, ${seconds} s`
		results.push({ passed, line })
	}
}

// These print little, and use the processor while the others wait on sockets and pages.
const isQuiet = (name) => name === 'lint' || name === 'bundles'
const chosen = asked.length ? asked : Object.keys(LAYERS)
await Promise.all([
	runInTurn(chosen.filter(isQuiet)),
	runInTurn(chosen.filter((name) => !isQuiet(name))),
])
console.log(`\n${results.map(({ line }) => line).join('\n')}`)
process.exit(results.every(({ passed }) => passed) ? 0 : 1)
