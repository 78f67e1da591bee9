import { mkdirSync, writeFileSync } from 'node:fs'
import { readFile, stat } from 'node:fs/promises'
import { dirname, resolve } from 'node:path'
import * as v from 'valibot'
import { UserError } from '../../src/errors.js'
import { cleanPhoto } from '../../src/photos/sealed-photo.js'

/** Metadata is not sent and does not count, but no amount of it makes a file this large fit. */
const MAX_FILE_BYTES = 32 * 1024 * 1024

export function attach({ client, print, dataDir }) {
	client.events.on('receipt', (receipt) => print('receipt', receipt))
	client.events.on('message', ({ id, from, text, via, jpeg }) => {
		const message = { id, from, ...(via && { via }), ...(text && { text }) }
		try {
			if (jpeg) message.file = savePhoto(dataDir, id, jpeg)
			print('message', message)
		} catch (error) {
			const text = `A photo from ${from} could not be saved: ${error.message}`
			print('notice', { text })
		}
	})

	return {
		commands: {
			say: {
				fields: { text: v.string(), lora: v.optional(v.boolean()) },
				run: ({ text, lora }) => client.chat.send(text, { lora }),
			},
			photo: {
				fields: { file: v.string(), text: v.optional(v.string()) },
				async run({ file, text: caption }) {
					const { jpeg } = cleanPhoto(await readPhotoFile(file))
					const { makePreview } = await import('./photo-preview.js')
					const preview = makePreview(jpeg)
					await client.chat.sendPhoto({ jpeg, preview, caption })
				},
			},
		},
		async drain() {
			await client.link.outcome()
			await client.chat.flush()
		},
	}
}

/** Synchronous, so that events keep their order and none is lost at exit. */
function savePhoto(dataDir, id, jpeg) {
	const file = resolve(dataDir, 'photos', `${id}.jpg`)
	mkdirSync(dirname(file), { recursive: true, mode: 0o700 })
	writeFileSync(file, jpeg, { mode: 0o600 })
	return file
}

async function readPhotoFile(file) {
	const refuse = (cause) =>
		new UserError('unreadable_photo', `Cannot send ${file}: ${cause}`)
	const found = await stat(file).catch((error) => {
		throw refuse(error.code === 'ENOENT' ? 'no such file' : error.message)
	})
	if (!found.isFile()) throw refuse('it is not a file')
	if (found.size > MAX_FILE_BYTES) throw refuse('a photo is at most 300 KB')
	return readFile(file)
}
