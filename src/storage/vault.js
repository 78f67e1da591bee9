import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js'
import { UserError } from '../errors.js'
import { openBytes, sealBytes } from '../keys/sealing.js'
import { KEY_BYTES } from '../keys/signing.js'
import { pack, unpack } from '../protocol/codec.js'
import { WriteBatcher } from './write-batcher.js'

export const PHONE_FORMAT_VERSION = 1
const FORMAT_KEY = 'format'
const DEVICE_KEY_SECRET = 'device-key'

/** All that the phone stores, sealed under a key that never leaves this device. */
export class Vault {
	#ports
	#key
	#batcher

	static async open(ports) {
		const { storage, secrets, crypto } = ports
		const [format] = await storage.getMany([FORMAT_KEY])
		if (!format) {
			const key = crypto.randomBytes(KEY_BYTES)
			await secrets.set(DEVICE_KEY_SECRET, bytesToHex(key))
			await storage.write([[FORMAT_KEY, pack(PHONE_FORMAT_VERSION)]])
			return new Vault(ports, key)
		}
		if (unpack(format) !== PHONE_FORMAT_VERSION) {
			throw new UserError(
				'newer_data',
				'This data was saved by a newer version. Update to open it; nothing was changed',
			)
		}
		const keyHex = await secrets.get(DEVICE_KEY_SECRET)
		if (!keyHex) {
			throw new UserError(
				'unreadable_data',
				'This data was sealed on another device, and its key is not here',
			)
		}
		return new Vault(ports, hexToBytes(keyHex))
	}

	/** The key goes last: data without it cannot be opened, while a key without data is replaced. */
	static async erase({ storage, files, secrets }) {
		await files.clear()
		await storage.clear()
		await secrets.delete(DEVICE_KEY_SECRET)
	}

	constructor(ports, key) {
		this.#ports = ports
		this.#key = key
		this.#batcher = new WriteBatcher(ports.storage)
	}

	/** Waits for writes under way, and ignores later ones. */
	close() {
		return this.#batcher.close()
	}

	/** A key-value store of MessagePack values, apart from every other area. */
	area(name) {
		const prefix = `${name}/`
		const batcher = this.#batcher
		const getMany = async (keys) => {
			const fullKeys = keys.map((key) => prefix + key)
			const rows = await batcher.getMany(fullKeys)
			return rows.map((row, index) => {
				const plain = this.#open(fullKeys[index], row)
				return plain && unpack(plain)
			})
		}
		return {
			getMany,
			get: async (key) => (await getMany([key]))[0],
			keys: async (start = '') =>
				(await batcher.keys(prefix + start))
					.map((key) => key.slice(prefix.length))
					.sort(),
			set: (key, value) =>
				batcher.write(prefix + key, this.#seal(prefix + key, pack(value))),
			delete: (key) => batcher.write(prefix + key, undefined),
		}
	}

	fileArea(name) {
		const { files } = this.#ports
		const pathOf = (file) => `${name}-${file}`
		return {
			read: async (file) =>
				this.#open(pathOf(file), await files.read(pathOf(file))),
			write: async (file, bytes) => {
				if (this.#batcher.closed) return
				await files.write(pathOf(file), this.#seal(pathOf(file), bytes))
			},
			delete: (file) => files.delete(pathOf(file)),
		}
	}

	#seal(name, plain) {
		return sealBytes(this.#ports.crypto, this.#key, plain, utf8ToBytes(name))
	}

	#open(name, sealed) {
		if (!sealed) return undefined
		return openBytes(this.#ports.crypto, this.#key, sealed, utf8ToBytes(name))
	}
}
