import { existsSync, readFileSync } from 'node:fs'
import { hostname } from 'node:os'
import { join } from 'node:path'
import { writeFileDurably } from '../disk.js'

/** The node's own key and certificate, in one PEM file that an operator may replace. */
export async function loadCertificate(dataDir) {
	const path = join(dataDir, 'https.pem')
	if (!existsSync(path)) {
		const { generate } = await import('selfsigned')
		const { private: key, cert } = await generate(
			[{ name: 'commonName', value: `${hostname()}.local` }],
			{
				keyType: 'ec',
				algorithm: 'sha256',
				// A Pi has no clock, so the dates cannot come from it.
				notBeforeDate: new Date('2020-01-01'),
				notAfterDate: new Date('2049-01-01'),
			},
		)
		writeFileDurably(path, `${key}\n${cert}\n`)
	}
	const pem = readFileSync(path, 'utf8')
	return { key: pem, cert: pem }
}
