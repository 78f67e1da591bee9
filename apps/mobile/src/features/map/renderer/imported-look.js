/** For imported features that bring no style of their own, by simplestyle property. */
export const IMPORTED_LOOK = {
	stroke: '#7B3FE4',
	'stroke-width': 2,
	'stroke-opacity': 1,
	fill: '#7B3FE4',
	'fill-opacity': 0.2,
	'icon-color': '#7B3FE4',
}
