import crypto from 'node:crypto'
import { createCryptoPort } from '../../src/keys/crypto-port.js'

export const nodeCrypto = createCryptoPort(crypto)
