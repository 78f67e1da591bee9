import * as fs from 'node:fs'
import { dirname, join } from 'node:path'
import { getSystemErrorMap } from 'node:util'
import Database from 'better-sqlite3'
import { UserError } from '../../src/errors.js'

/** The system's own words for a failed call, such as "permission denied". */
export const causeOf = (error) =>
	getSystemErrorMap().get(error.errno)?.[1] ?? error.message

/** Readable by its owner alone, and either whole or absent after a power cut. */
export function writeFileDurably(path, data) {
	const temporary = `${path}.partial`
	fs.writeFileSync(temporary, data, { mode: 0o600, flush: true })
	fs.renameSync(temporary, path)
	// Windows cannot open a folder.
	if (process.platform === 'win32') return
	const folder = fs.openSync(dirname(path), 'r')
	fs.fsyncSync(folder)
	fs.closeSync(folder)
}

/** Runs `work`, turning a failure of the file system into one line that names the folder. */
export function inDataFolder(dir, work) {
	try {
		fs.mkdirSync(dir, { recursive: true, mode: 0o700 })
		return work()
	} catch (cause) {
		if (!cause.errno && !cause.code?.startsWith?.('SQLITE_')) throw cause
		const damaged = /^SQLITE_(CORRUPT|NOTADB)/.test(cause.code)
		throw new UserError(
			'data_folder',
			`Cannot ${damaged ? 'read' : 'write to'} the data folder ${dir}: ${causeOf(cause)}`,
			{ cause },
		)
	}
}

/** Returns the unlock. SQLite's lock ends with the process, so a crash leaves none behind. */
export function lockDataFolder(dir) {
	return inDataFolder(dir, () => {
		const lock = new Database(join(dir, 'lock'), { timeout: 0 })
		try {
			lock.pragma('journal_mode = MEMORY')
			lock.exec('BEGIN EXCLUSIVE')
		} catch (error) {
			lock.close()
			if (error.code !== 'SQLITE_BUSY') throw error
			throw new UserError(
				'data_in_use',
				`Another mesh-team process is using the data folder ${dir}`,
			)
		}
		return () => lock.close()
	})
}
