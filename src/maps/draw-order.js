import { longitudeSpan } from '../geo/bounds.js'

/** Pictures hide what lies under them, and lines and overlays mostly do not. */
const RANKS = { pbf: 1, kmz: 2 }
const rankOf = ({ format }) => RANKS[format] ?? 0
const areaOf = ({ bbox }) => longitudeSpan(bbox) * (bbox[3] - bbox[1])

/** Bottom first. Wide maps go under close ones, so that neither hides the other. */
export const inDrawOrder = (layers) =>
	[...layers].sort((a, b) => rankOf(a) - rankOf(b) || areaOf(b) - areaOf(a))
