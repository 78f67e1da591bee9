import { hardwareAddresses } from './hardware-options.js'

function printTable(findings) {
	const width = Math.max(...findings.map(({ subject }) => subject.length))
	for (const { verdict, subject, detail } of findings) {
		console.log(`${verdict.padEnd(8)} ${subject.padEnd(width)}  ${detail}`)
	}
}

export function register(node) {
	node
		.command('doctor')
		.description('say what hardware, tools and neighbours were found')
		.option('--json', 'print one JSON list instead of a table')
		.action(async ({ json }) => {
			const options = { ...node.opts(), ...hardwareAddresses(node.opts()) }
			const { examineNode } = await import('./doctor/node-findings.js')
			const { examineHardware } = await import('./doctor/hardware-findings.js')
			const parts = [examineNode(options), examineHardware(options)]
			const findings = (await Promise.all(parts)).flat()
			if (json) console.log(JSON.stringify(findings))
			else printTable(findings)
		})
}
