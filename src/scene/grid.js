import { fromWorld, toWorld, worldMetres } from '../geo/mercator.js'
import { roundLength } from '../geo/units.js'
import { collection, lineShape } from './shapes.js'
import { metresPerPixel, worldPixels } from './viewport.js'

/** The world outline is too coarse to trust from here in, and the grid takes over. */
export const GRID_FROM_ZOOM = 7
const MAX_CELL_PIXELS = 130

/** The scale bar's length, which is also the side of a grid square. */
export function scaleOf(view, units) {
	const resolution = metresPerPixel(view)
	const { metres, label } = roundLength(MAX_CELL_PIXELS * resolution, units)
	return { metres, label, pixels: metres / resolution }
}

/**
 * Squares fixed to the ground, so movement shows where there is no map. They
 * reach a screen past each edge, and `key` changes only when they must be redrawn.
 */
export function planGrid(view, units) {
	if (view.zoom < GRID_FROM_ZOOM) return { key: 'none' }
	// Sized for the nearest half degree, so the lines stay put while the view pans.
	const cell =
		scaleOf(view, units).metres / worldMetres(Math.round(view.lat * 2) / 2)
	const cellsAcross =
		Math.hypot(view.width, view.height) / worldPixels(view.zoom) / cell
	const reach = 8 * Math.ceil(cellsAcross / 8)
	const centre = toWorld(view)
	const [column, row] = [centre.x, centre.y].map(
		(at) => 4 * Math.round(at / cell / 4),
	)
	return { key: [cell, reach, column, row].join(), cell, reach, column, row }
}

export function drawGrid({ cell, reach, column, row }, color) {
	const lines = []
	const at = (east, south) =>
		fromWorld({ x: (column + east) * cell, y: (row + south) * cell })
	for (let i = -reach; i <= reach; i++) {
		lines.push([at(i, -reach), at(i, reach)], [at(-reach, i), at(reach, i)])
	}
	return collection(
		lines.map((points) => lineShape(points, { color, width: 1 })),
	)
}
