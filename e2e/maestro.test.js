import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import { test } from 'node:test'

function readAll(folder, pattern) {
	const base = new URL(folder, import.meta.url)
	return readdirSync(base, { recursive: true })
		.filter((file) => pattern.test(file))
		.map((file) => readFileSync(new URL(file, base), 'utf8'))
		.join('\n')
}

const captures = (text, pattern) =>
	[...text.matchAll(pattern)].map(([, one]) => one)

// The flows need a phone, so nothing else would notice a renamed control.
test('every id in the Maestro flows is one that the app has', () => {
	const app = readAll('../apps/mobile/src/', /(?<!\.test)\.js$/)
	const prefixes = captures(app, /testID(?:=\{|: )`([a-z-]+)\$\{/g)
	const ids = captures(readAll('../maestro/', /\.yaml$/), /\bid: (.+)/g)
	const isKnown = (id) =>
		new RegExp(`["']${id}["']`).test(app) ||
		prefixes.some((prefix) => id.startsWith(prefix))

	assert.ok(ids.length > 0)
	assert.deepEqual(
		ids.filter((id) => !isKnown(id)),
		[],
	)
})
