#!/usr/bin/env node
import { readFileSync } from 'node:fs'
import { Command } from 'commander'
import ensureError from 'ensure-error'
import { register as registerDemo } from './demo/command.js'
import { register as registerMaps } from './maps.js'
import { register as registerNode } from './node/command.js'
import { exitWhenOutputFails } from './output.js'
import { register as registerPhone } from './phone/command.js'

const { version, description } = JSON.parse(
	readFileSync(new URL('../package.json', import.meta.url), 'utf8'),
)

const oneLine = (text) => text.trim().replace(/\s*\n\s*/g, ' ')

const program = new Command('mesh-team')
	.description(description)
	.version(version)
	.configureOutput({
		outputError: (text, write) => write(`${oneLine(text)}\n`),
	})
// Each command loads its heavy parts only when it runs.
for (const register of [
	registerNode,
	registerPhone,
	registerDemo,
	registerMaps,
]) {
	register(program)
}

exitWhenOutputFails()
try {
	await program.parseAsync()
} catch (error) {
	console.error(oneLine(ensureError(error).message))
	process.exit(1)
}
