// Installs the package as a node's operator would, outside the checkout, and runs it.
// It compiles SQLite and builds the app again, so it runs on request: npm test -- package
import assert from 'node:assert/strict'
import { existsSync, readdirSync } from 'node:fs'
import { join } from 'node:path'
import { test } from 'node:test'
import { pathToFileURL } from 'node:url'
import { spawnCli, spawnNode, temporaryDir } from '../testing/index.js'
import { ROOT, run } from './lib/run.js'

async function npm(cwd, ...args) {
	assert.ok(
		await run('npm', [...args, '--loglevel=error'], { cwd }),
		`npm ${args[0]}`,
	)
}

async function expectWebApp(url) {
	const page = await (await fetch(url)).text()
	const [, script] = /<script src="([^"]+)"/.exec(page)
	assert.equal((await fetch(url + script)).status, 200)
}

async function expectWorkingInstall(t, modules, cli) {
	const installed = readdirSync(modules, { recursive: true })
	assert.deepEqual(
		installed.filter((path) =>
			/(^|node_modules.)(expo|react-native)$/.test(path),
		),
		[],
	)
	assert.ok(
		existsSync(join(modules, 'mesh-team-awareness/service/mesh-team.service')),
	)

	await expectWebApp((await spawnNode(t, { cli })).url)
	const demo = spawnCli(t, ['demo', '--port', 0], { cli })
	const [, url] = await demo.until(() =>
		/Open: +(\S+)/.exec(demo.lines.join('\n')),
	)
	await expectWebApp(url)
}

test('the tarball installs globally and runs, without Expo', async (t) => {
	const dir = temporaryDir(t)
	await npm(ROOT, 'pack', '--pack-destination', dir)
	const [tarball] = readdirSync(dir)
	await npm(dir, 'install', '--global', '--prefix', dir, `./${tarball}`)
	await expectWorkingInstall(
		t,
		join(dir, 'lib/node_modules'),
		join(dir, 'bin/mesh-team'),
	)
})

test('a git URL installs and runs, without Expo', async (t) => {
	const dir = temporaryDir(t)
	await npm(dir, 'init', '--yes')
	await npm(dir, 'install', `git+${pathToFileURL(ROOT)}`)
	const modules = join(dir, 'node_modules')
	await expectWorkingInstall(t, modules, join(modules, '.bin/mesh-team'))
})
