import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js'

// RFC 7914, section 11.
const PBKDF2 = [
	{
		inputs: ['passwd', 'salt', 1],
		key: '55ac046e56e3089fec1691c22544b605f94185216dde0465e68b9d57c20dacbc49ca9cccf179b645991664b39d77ef317c71b845b1e30bd509112041d3a19783',
	},
	{
		inputs: ['Password', 'NaCl', 80_000],
		key: '4ddcd8f60b98be21830cee5ef22701f9641a4418d04c0414aeff08876b34ab56a1d425a1225833549adb841b51c9b3176a272bdebba1d078478f62b397f33c8d',
	},
]

// McGrew and Viega, "The Galois/Counter Mode of Operation", test cases 13, 14 and 16.
const ZEROS = { key: '00'.repeat(32), nonce: '00'.repeat(12), header: '' }
const GCM = [
	{ ...ZEROS, plain: '', sealed: '530f8afbc74536b9a963b4f1c4cb738b' },
	{
		...ZEROS,
		plain: '00'.repeat(16),
		sealed: 'cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919',
	},
	{
		key: 'feffe9928665731c6d6a8f9467308308'.repeat(2),
		nonce: 'cafebabefacedbaddecaf888',
		header: 'feedfacedeadbeeffeedfacedeadbeefabaddad2',
		plain:
			'd9313225f88406e5a55909c5aff5269a86a7a9531534f7da2e4c303d8a318a721c3c0c95956809532fcf0e2449a6b525b16aedf5aa0de657ba637b39',
		sealed:
			'522dc1f099567d07f47f37a32a84427d643a8cdcbfe5c0c97598a2bd2555d1aa8cb08e48590dbb3da7b08b1056828838c5f61e6393ba7a0abcc9f66276fc6ece0f4e1768cddf8853bb2d551b',
	},
]

// FIPS 180-2, appendix B.1.
const SHA256_OF_ABC =
	'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad'

// A view into a larger buffer, as frames are: a native library that reads the whole buffer fails.
const view = (hex) => hexToBytes(`ff${hex}ff`).subarray(1, -1)

function outcome(run) {
	try {
		return bytesToHex(run())
	} catch {
		return 'refused'
	}
}

/** Puts a crypto port through published vectors. `actual` should equal `expected`. */
export async function runCryptoVectors(crypto) {
	const actual = [bytesToHex(crypto.sha256(utf8ToBytes('abc')))]
	const expected = [SHA256_OF_ABC]

	for (const { inputs, key } of PBKDF2) {
		const [password, salt] = inputs.slice(0, 2).map((text) => utf8ToBytes(text))
		actual.push(bytesToHex(await crypto.pbkdf2(password, salt, inputs[2], 64)))
		expected.push(key)
	}
	for (const { key, nonce, header, plain, sealed } of GCM) {
		const run = (method, input, associated = header) =>
			outcome(() =>
				crypto[method](...[key, nonce, input, associated].map(view)),
			)
		actual.push(
			run('seal', plain),
			run('open', sealed),
			run('open', sealed, `${header}00`),
			run('open', sealed.slice(0, -8)),
		)
		expected.push(sealed, plain, 'refused', 'refused')
	}
	return { actual, expected }
}
