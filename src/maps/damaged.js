import { UserError } from '../errors.js'
import { TEXTS } from '../texts.js'

export const damagedMap = (cause) =>
	new UserError('damaged_map', `${TEXTS.damagedMap}: ${cause}`)
