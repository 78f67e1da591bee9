import { createCryptoPort } from '@core/keys/crypto-port'
import { getRandomValues } from 'expo-crypto'
import QuickCrypto from 'react-native-quick-crypto'

export const crypto = {
	...createCryptoPort(QuickCrypto),
	// Not getRandomBytes, which can fall back to Math.random in a development build.
	randomBytes: (length) => getRandomValues(new Uint8Array(length)),
}
