import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { fileURLToPath } from 'node:url'

export const ROOT = fileURLToPath(new URL('../..', import.meta.url))
export const APP = fileURLToPath(new URL('../../apps/mobile', import.meta.url))

/** Resolves to whether the command succeeded. Expo is kept from calling its servers. */
export async function run(command, args, { cwd = ROOT, env } = {}) {
	const child = spawn(command, args, {
		cwd,
		stdio: ['ignore', 'inherit', 'inherit'],
		env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
		// npm is a batch file on Windows.
		shell: command === 'npm' && process.platform === 'win32',
	})
	const [code] = await once(child, 'close')
	return code === 0
}

export const runNode = (args, options) => run(process.execPath, args, options)

export function fail(message) {
	console.error(message)
	process.exit(1)
}
