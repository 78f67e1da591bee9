import { concatUint8Arrays } from 'uint8array-extras'

const CIPHER = 'aes-256-gcm'
const TAG_BYTES = 16

/** Builds the crypto port from node:crypto, or from react-native-quick-crypto, which mirrors it. */
export function createCryptoPort(library) {
	return {
		randomBytes: (length) => new Uint8Array(library.randomBytes(length)),
		sha256: (bytes) =>
			new Uint8Array(library.createHash('sha256').update(bytes).digest()),

		pbkdf2: (password, salt, iterations, length) =>
			new Promise((resolve, reject) => {
				library.pbkdf2(
					password,
					salt,
					iterations,
					length,
					'sha256',
					(error, key) =>
						error ? reject(error) : resolve(new Uint8Array(key)),
				)
			}),

		seal(key, nonce, plain, associatedData) {
			const cipher = library.createCipheriv(CIPHER, key, nonce)
			if (associatedData?.length) cipher.setAAD(associatedData)
			return concatUint8Arrays([
				cipher.update(plain),
				cipher.final(),
				cipher.getAuthTag(),
			])
		},

		open(key, nonce, sealed, associatedData) {
			// GCM would accept a shortened tag, and quick-crypto ignores authTagLength.
			if (sealed.length < TAG_BYTES)
				throw new RangeError('The tag is cut short')
			const decipher = library.createDecipheriv(CIPHER, key, nonce)
			decipher.setAuthTag(sealed.subarray(-TAG_BYTES))
			if (associatedData?.length) decipher.setAAD(associatedData)
			return concatUint8Arrays([
				decipher.update(sealed.subarray(0, -TAG_BYTES)),
				decipher.final(),
			])
		},
	}
}
