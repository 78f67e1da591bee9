import { fromWorld, worldX, worldY } from '../../geo/mercator.js'
import { cornersOfBox } from '../boxes.js'
import { boxOfWorld } from '../tile-grid.js'
import { MAX_IMAGE_PIXELS } from './limits.js'

/** Small enough for any graphics chip, and for the screen to move between two pieces. */
const PIECE_PIXELS = 1024
/** The largest texture that phones of the last ten years take. */
const MAX_TEXTURE_PIXELS = 8192
/** A small image is enlarged first, so that its slanted edges are not steps a mile high. */
const MIN_WARPED_PIXELS = 512

const project = ([lon, lat]) => ({ x: worldX(lon), y: worldY(lat) })

/** Returns a function from a place to `{ u, v }`: how far across and down the image it lies. */
function locator([a, b, c, d]) {
	const [acrossX, acrossY] = [b[0] - a[0], b[1] - a[1]]
	const [downX, downY] = [d[0] - a[0], d[1] - a[1]]
	const [skewX, skewY] = [c[0] - d[0] - acrossX, c[1] - d[1] - acrossY]
	const area = acrossX * downY - acrossY * downX
	const square = skewX * downY - skewY * downX
	const spot = { u: 0, v: 0 }
	// Bilinear interpolation run backwards, in the form that also holds for a parallelogram.
	return (lon, lat) => {
		const x = lon - a[0]
		const y = lat - a[1]
		const linear = area + x * skewY - y * skewX
		const constant = x * acrossY - y * acrossX
		const root = Math.sqrt(linear * linear - 4 * square * constant)
		const v = (-2 * constant) / (linear + (area < 0 ? -root : root))
		const alongX = acrossX + skewX * v
		const alongY = acrossY + skewY * v
		spot.v = v
		spot.u =
			((x - downX * v) * alongX + (y - downY * v) * alongY) /
			(alongX * alongX + alongY * alongY)
		return spot
	}
}

/** Returns a function from a point of the unit square to a point of the image, in its pixels. */
function pixelLocator({ corners, image }) {
	const locate = locator(corners)
	return (x, y) => {
		const { u, v } = locate(x * 360 - 180, fromWorld({ x, y }).lat)
		return [u * image.width, v * image.height]
	}
}

function extentOf(corners) {
	const points = corners.map(project)
	const xs = points.map(({ x }) => x)
	const ys = points.map(({ y }) => y)
	return {
		left: Math.min(...xs),
		right: Math.max(...xs),
		top: Math.min(...ys),
		bottom: Math.max(...ys),
	}
}

/**
 * Whether a renderer would draw the image as it is to within a pixel. KML spreads an image evenly
 * over degrees, and renderers spread it evenly over Web Mercator, so a tall one needs warping too.
 * A `flat` renderer can neither turn nor fade an image.
 */
export function drawsAsItIs(overlay, { flat }) {
	const { corners, image, opacity } = overlay
	const { left, top, right, bottom } = extentOf(corners)
	if (left < 0 || right > 1 || image.type === 'gif') return false
	if (Math.max(image.width, image.height) > MAX_TEXTURE_PIXELS) return false
	if (flat && opacity < 1) return false

	const drawn = flat
		? cornersOfBox(boxOfWorld(left, top, right, bottom))
		: corners
	const [a, b, c, d] = drawn.map(project)
	const pixelAt = pixelLocator(overlay)
	const hits = (from, to, u, v) => {
		const [x, y] = pixelAt((from.x + to.x) / 2, (from.y + to.y) / 2)
		return Math.hypot(x - u * image.width, y - v * image.height) <= 1
	}
	return (
		hits(a, a, 0, 0) &&
		hits(b, b, 1, 0) &&
		hits(c, c, 1, 1) &&
		hits(d, d, 0, 1) &&
		hits(a, c, 0.5, 0.5) &&
		hits(b, d, 0.5, 0.5)
	)
}

/** The size, in pixels, at which a north-up copy loses none of the image's detail. */
function warpedSize(overlay, { left, top, right, bottom }) {
	const pixelAt = pixelLocator(overlay)
	const middle = [0, 1].map(
		(axis) => overlay.corners.reduce((sum, at) => sum + at[axis], 0) / 4,
	)
	const { x, y } = project(middle)
	const [fromX, fromY] = pixelAt(x, y)
	const steps = 1000
	const pixelsOver = (stepX, stepY) => {
		const [toX, toY] = pixelAt(x + stepX / steps, y + stepY / steps)
		return Math.hypot(toX - fromX, toY - fromY) * steps
	}
	const width = pixelsOver(right - left, 0)
	const height = pixelsOver(0, bottom - top)
	const scale = Math.min(
		Math.max(1, MIN_WARPED_PIXELS / Math.max(width, height)),
		Math.sqrt((2 * MAX_IMAGE_PIXELS) / (width * height)),
	)
	return [width, height].map((size) => Math.max(1, Math.ceil(size * scale)))
}

/** Cuts a stretch into parts of about `PIECE_PIXELS`, and also at each of the `breaks`. */
function divide(from, to, pixels, breaks = []) {
	const count = Math.ceil(pixels / PIECE_PIXELS)
	const cuts = Array.from(
		{ length: count },
		(_, i) => from + ((to - from) * i) / count,
	)
	const inside = breaks.filter((at) => at > from && at < to)
	const edges = [...new Set([...cuts, ...inside, to])].sort((a, b) => a - b)
	return edges.slice(1).map((end, i) => ({
		from: edges[i],
		to: end,
		pixels: Math.ceil((pixels * (end - edges[i])) / (to - from)),
	}))
}

/** The north-up pieces that a warped overlay is drawn in. None crosses the antimeridian. */
export function planPieces(overlay) {
	const extent = extentOf(overlay.corners)
	const [width, height] = warpedSize(overlay, extent)
	const columns = divide(extent.left, extent.right, width, [0, 1])
	return divide(extent.top, extent.bottom, height).flatMap((down) =>
		columns.map((across) => {
			const turns = Math.floor((across.from + across.to) / 2)
			const box = boxOfWorld(
				across.from - turns,
				down.from,
				across.to - turns,
				down.to,
			)
			return { across, down, corners: cornersOfBox(box) }
		}),
	)
}

const asWords = ({ buffer, byteOffset, length }) =>
	new Uint32Array(buffer, byteOffset, length / 4)

/** One piece as RGBA, with the overlay's opacity in it, or undefined if nothing shows in it. */
export function warpPiece({ corners, opacity }, picture, { across, down }) {
	const locate = locator(corners)
	const [width, height] = [across.pixels, down.pixels]
	const data = new Uint8Array(width * height * 4)
	const source = asWords(picture.data)
	const target = asWords(data)
	const lonStep = ((across.to - across.from) * 360) / width
	const firstLon = across.from * 360 - 180 + lonStep / 2
	let shows = false
	for (let row = 0, at = 0; row < height; row++) {
		const y = down.from + ((down.to - down.from) * (row + 0.5)) / height
		const { lat } = fromWorld({ x: 0, y })
		for (let column = 0; column < width; column++, at++) {
			const { u, v } = locate(firstLon + column * lonStep, lat)
			if (!(u >= 0 && u < 1 && v >= 0 && v < 1)) continue
			const line = (v * picture.height) | 0
			target[at] = source[line * picture.width + ((u * picture.width) | 0)]
			if (opacity < 1) data[at * 4 + 3] *= opacity
			shows ||= data[at * 4 + 3] > 0
		}
	}
	return shows ? { width, height, data } : undefined
}
