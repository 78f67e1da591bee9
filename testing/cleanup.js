import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

const stacks = new WeakMap()

/** Like `t.after`, but last first, so a phone closes before its node and a node before its folder. */
export function defer(t, cleanup) {
	if (!stacks.has(t)) {
		const stack = []
		stacks.set(t, stack)
		t.after(async () => {
			while (stack.length) await stack.pop()()
		})
	}
	stacks.get(t).push(cleanup)
}

export function temporaryDir(t) {
	const dir = mkdtempSync(join(tmpdir(), 'mesh-team-'))
	defer(t, () => rmSync(dir, { recursive: true, force: true }))
	return dir
}
