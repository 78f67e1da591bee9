import { imageDimensionsFromData } from 'image-dimensions'
import { base64ToUint8Array } from 'uint8array-extras'
import { boxOfPoints, encloseBoxes } from '../boxes.js'
import { damagedMap } from '../damaged.js'
import { MAX_NAME_LENGTH } from '../fields.js'
import { oneLine } from '../layer-record.js'
import { clamp } from '../tile-grid.js'
import { positionsOf, readShape, shapesOf, Skip } from './kml-geometry.js'
import { readPlacement, readRegion, stackOverlays } from './kml-overlay.js'
import { collectStyles, readStyle } from './kml-style.js'
import {
	MAX_IMAGE_PIXELS,
	MAX_KML_BYTES,
	MAX_NESTING,
	MEGABYTE,
} from './limits.js'
import { find, parseXml, textAt } from './markup.js'

const REMOTE = /^((?!file:)[a-z][a-z\d+.-]+:|\/\/)/i
const EMBEDDED = /^data:[^,]*;base64,/i
const CONTAINERS = ['kml', 'document', 'folder']
const IMAGE_TYPES = ['png', 'jpeg', 'gif']
const NEVER_DRAWN = new Map([
	['screenoverlay', 'screen overlays are not drawn'],
	['photooverlay', 'photo overlays are not drawn'],
	['tour', 'tours are not played'],
])
const EVERY_ZOOM = { minZoom: 0, maxZoom: null }

const nameOf = (element) => oneLine(textAt(element, 'name'), MAX_NAME_LENGTH)
const hrefOfLink = (link) =>
	textAt(link, 'link', 'href') || textAt(link, 'url', 'href')
const linksIn = (element) =>
	element.name === 'networklink'
		? [hrefOfLink(element)]
		: element.children.flatMap(linksIn)

async function parseEntry({ path, size, read }) {
	if (size > MAX_KML_BYTES) {
		throw damagedMap(`${path} is larger than ${MAX_KML_BYTES / MEGABYTE} MB`)
	}
	const bytes = await read()
	try {
		return parseXml(bytes)
	} catch (error) {
		if (!(error instanceof SyntaxError)) throw error
		throw new Skip(`${path} ${error.message}`)
	}
}

function embeddedImage(href) {
	try {
		const base64 = href.replace(EMBEDDED, '').replace(/\s/g, '')
		const bytes = base64ToUint8Array(base64)
		return { path: 'its embedded image', read: async () => bytes }
	} catch {
		throw new Skip('its embedded image is corrupt')
	}
}

async function measureImage({ path, read }) {
	const image = imageDimensionsFromData(await read())
	if (!IMAGE_TYPES.includes(image?.type) || !(image.width && image.height)) {
		throw new Skip(`${path} is not a PNG, JPEG or GIF image`)
	}
	if (image.width * image.height > MAX_IMAGE_PIXELS) {
		throw new Skip(`${path} is over ${MAX_IMAGE_PIXELS / 1e6} megapixels`)
	}
	return { ...image, path, read }
}

/** Gathers what a document and those it links to can draw, and what they cannot. */
class Walk {
	overlays = []
	features = []
	skipped = []
	visited = new Set()
	#archive
	#images = new Map()

	constructor(archive) {
		this.#archive = archive
	}

	async document(entry, { trail, zooms }) {
		if (trail.includes(entry) || trail.length > MAX_NESTING) {
			throw damagedMap(`its links run in a loop through ${entry.path}`)
		}
		if (this.visited.has(entry)) return
		this.visited.add(entry)
		const root = await parseEntry(entry)
		const styles = collectStyles(root)
		await this.#element(root, { trail: [...trail, entry], zooms, styles })
	}

	async #element(element, outer) {
		const zooms = readRegion(find(element, 'region')) ?? outer.zooms
		const place = { ...outer, zooms }
		const { name } = element
		try {
			if (name === 'placemark') this.#placemark(element, place)
			else if (name === 'groundoverlay') await this.#overlay(element, place)
			else if (name === 'networklink') await this.#link(element, place)
			else if (NEVER_DRAWN.has(name)) throw new Skip(NEVER_DRAWN.get(name))
			else if (CONTAINERS.includes(name)) {
				for (const child of element.children) await this.#element(child, place)
			}
		} catch (error) {
			this.#skip(element, error)
		}
	}

	#skip(element, error) {
		if (!(error instanceof Skip)) throw error
		const item = nameOf(element) || 'An unnamed item'
		this.skipped.push({ item, reason: error.message })
	}

	#locate(href, { trail }) {
		const shown = href.slice(0, 200)
		if (!href) throw new Skip('it names no file')
		if (REMOTE.test(href)) {
			throw new Skip(`${shown} is remote, and is never requested`)
		}
		const entry = this.#archive.find(href, trail.at(-1).path)
		if (!entry) throw new Skip(`${shown} is missing from the archive`)
		return entry
	}

	async #link(element, place) {
		const entry = this.#locate(hrefOfLink(element), place)
		if (/\.kmz$/i.test(entry.path)) {
			throw new Skip(`${entry.path} is another archive: import it by itself`)
		}
		await this.document(entry, place)
	}

	async #overlay(element, place) {
		const href = textAt(element, 'icon', 'href')
		const entry = EMBEDDED.test(href)
			? embeddedImage(href)
			: this.#locate(href, place)
		const placement = readPlacement(element)
		if (!this.#images.has(entry)) this.#images.set(entry, measureImage(entry))
		const image = await this.#images.get(entry)
		this.overlays.push({ ...placement, ...place.zooms, image })
	}

	#placemark(element, { styles }) {
		const shapes = shapesOf(element)
		if (!shapes.length) throw new Skip('it has no point, line or polygon')
		for (const shape of shapes) {
			try {
				const geometry = readShape(shape)
				const style = readStyle(element, geometry.type, styles)
				const properties = { name: nameOf(element), ...style }
				this.features.push({ type: 'Feature', properties, geometry })
			} catch (error) {
				this.#skip(element, error)
			}
		}
	}
}

/** doc.kml, or else the first file nearest the top that none of the others links to. */
async function findMain(archive, documents) {
	const depthOf = ({ path }) => path.split('/').length
	const top = documents.reduce((a, b) => (depthOf(b) < depthOf(a) ? b : a))
	const candidates = documents.filter((one) => depthOf(one) === depthOf(top))
	const usual = candidates.find(({ path }) => /(^|\/)doc\.kml$/i.test(path))
	if (usual || candidates.length === 1) return usual ?? top
	const linked = new Set()
	for (const entry of candidates) {
		const links = await parseEntry(entry).then(linksIn, () => [])
		for (const href of links) linked.add(archive.find(href, entry.path))
	}
	return candidates.find((entry) => !linked.has(entry)) ?? top
}

function nothingToDraw([first, ...others]) {
	if (!first) return 'there is nothing to draw'
	const more = others.length ? `, and ${others.length} more left out` : ''
	return `there is nothing to draw (${first.item}: ${first.reason}${more})`
}

/** Reads an archive of KML. `overlays` and `features` are what `summary` counts. */
export async function readKmz(archive) {
	const documents = archive.entries.filter(({ path }) => /\.kml$/i.test(path))
	if (!documents.length) throw damagedMap('the archive has no .kml file')
	const walk = new Walk(archive)
	const main = await findMain(archive, documents)
	await walk.document(main, { trail: [], zooms: EVERY_ZOOM }).catch((error) => {
		throw error instanceof Skip ? damagedMap(error.message) : error
	})
	const { features, skipped, visited } = walk
	for (const { path } of documents.filter((entry) => !visited.has(entry))) {
		skipped.push({ item: path, reason: `${main.path} does not link to it` })
	}

	const overlays = stackOverlays(walk.overlays)
	const boxes = [
		...overlays.map(({ corners }) => corners),
		...features.map(({ geometry }) => positionsOf(geometry)),
	].map(boxOfPoints)
	if (!boxes.length) throw damagedMap(nothingToDraw(skipped))
	const [west, south, east, north] = encloseBoxes(boxes)
	const summary = {
		format: 'kmz',
		attribution: '',
		bbox: [west, clamp(south, -90, 90), east, clamp(north, -90, 90)],
		minZoom: null,
		maxZoom: null,
		overlays: overlays.length,
		features: features.length,
		skipped,
	}
	return { summary, overlays, features }
}
