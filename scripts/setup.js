// Installs and builds what is missing. As npm's `prepare`, it also puts the web
// app into a tarball or an install from git.
import { install } from './lib/install.js'
import { APP, fail, ROOT, runNode } from './lib/run.js'

const [major, minor] = process.versions.node.split('.').map(Number)
if (major < 20 || (major === 20 && minor < 19)) {
	fail(`Node 20.19 or later is needed, and this is ${process.versions.node}`)
}

// Our own `npm ci` runs `prepare` too.
if (!process.env.MESH_TEAM_SETTING_UP) {
	await Promise.all([install(ROOT), install(APP)])
	if (!(await runNode(['scripts/build-web.js']))) process.exit(1)
}
