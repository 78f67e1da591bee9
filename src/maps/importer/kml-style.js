import { clamp } from '../tile-grid.js'
import { find, findAll, numberAt, textAt } from './markup.js'

/** KML's own default is white, which vanishes on a paper-coloured map. */
const DEFAULT_COLOR = '#d9480f'
const DEFAULT_FILL_OPACITY = 0.2
const DEFAULT_WIDTH = 2
const MAX_WIDTH = 12
/** A style map may name another, and a careless one names itself. */
const MAX_REFERENCES = 4

/** KML writes colours as aabbggrr. */
export function readColor(element, ...path) {
	const hex = /^#?(\w\w)?(\w\w)(\w\w)(\w\w)$/.exec(textAt(element, ...path))
	if (!hex || /[^#\da-f]/i.test(hex[0])) return undefined
	const [, alpha = 'ff', blue, green, red] = hex
	return {
		color: `#${red}${green}${blue}`.toLowerCase(),
		opacity: Math.round(parseInt(alpha, 16) / 2.55) / 100,
	}
}

export function collectStyles(element, styles = new Map()) {
	for (const child of element.children) {
		const isStyle = ['style', 'stylemap', 'cascadingstyle'].includes(child.name)
		if (isStyle && child.id) styles.set(child.id, child)
		else collectStyles(child, styles)
	}
	return styles
}

/** The Style elements that apply, the most particular first. */
function stylesOf(element, shared, depth = 0) {
	if (!element || depth > MAX_REFERENCES) return []
	if (element.name === 'style') return [element]
	const id = textAt(element, 'styleurl').replace(/.*#/, '')
	return [
		find(element, 'style'),
		find(element, 'stylemap'),
		findAll(element, 'pair').find((pair) => textAt(pair, 'key') === 'normal'),
		shared.get(id),
	].flatMap((next) => stylesOf(next, shared, depth + 1))
}

const isOff = (text) => text === '0' || text === 'false'

/** A feature's look, as simplestyle GeoJSON properties. */
export function readStyle(placemark, type, shared) {
	const styles = stylesOf(placemark, shared)
	const first = (read, ...path) =>
		styles.map((style) => read(style, ...path)).find(Boolean)
	if (type === 'Point') {
		const icon = first(readColor, 'iconstyle', 'color')
		// White leaves an icon as it is, so it is no choice of colour.
		return {
			'icon-color':
				icon && icon.color !== '#ffffff' ? icon.color : DEFAULT_COLOR,
		}
	}

	const line = first(readColor, 'linestyle', 'color')
	const width = first(numberAt, 'linestyle', 'width') ?? DEFAULT_WIDTH
	const outline = {
		stroke: line?.color ?? DEFAULT_COLOR,
		'stroke-opacity': line?.opacity ?? 1,
		'stroke-width': clamp(width, 1, MAX_WIDTH),
	}
	if (type === 'LineString') return outline

	const fill = first(readColor, 'polystyle', 'color')
	return {
		...outline,
		...(isOff(first(textAt, 'polystyle', 'outline')) && {
			'stroke-opacity': 0,
		}),
		fill: fill?.color ?? outline.stroke,
		'fill-opacity': isOff(first(textAt, 'polystyle', 'fill'))
			? 0
			: (fill?.opacity ?? DEFAULT_FILL_OPACITY),
	}
}
