import { existsSync } from 'node:fs'
import path from 'node:path'
import { chromium } from 'playwright-core'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome']
const ARGS = [
	'--use-fake-device-for-media-stream',
	// MapLibre needs WebGL, and a test machine has no graphics card.
	'--enable-unsafe-swiftshader',
	// No name can be looked up, so neither a page nor Chromium itself gets off this machine.
	'--host-resolver-rules=MAP ridge.internal 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
	'--no-proxy-server',
]

export function findChromium() {
	return process.env.PATH.split(path.delimiter)
		.flatMap((folder) => NAMES.map((name) => path.join(folder, name)))
		.find((file) => existsSync(file))
}

export function launchChromium(extraArgs = []) {
	const executablePath = findChromium()
	if (!executablePath) {
		throw new Error('Chromium is not on PATH. On Debian: apt install chromium')
	}
	return chromium.launch({ executablePath, args: [...ARGS, ...extraArgs] })
}
