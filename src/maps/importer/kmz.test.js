import assert from 'node:assert/strict'
import { test } from 'node:test'
import {
	groundOverlay,
	kml,
	memoryFile,
	pointAt,
	quarteredPng,
	zipOf,
} from '../test-helpers.js'
import { readMapFile } from './index.js'

const BOX = [14, 46, 14.2, 46.1]
const PNG = quarteredPng(8)
const read = (entries) => readMapFile(memoryFile(zipOf(entries)))
const readKml = (body, others) =>
	read({ 'doc.kml': kml(body), 'a.png': PNG, ...others })
const link = (href, inside = '') =>
	`<NetworkLink>${inside}<Link><href>${href}</href></Link></NetworkLink>`
const rounded = (points) =>
	points.map((point) => point.map((at) => Number(at.toFixed(6))))
const refusal = (cause) => ({
	code: 'damaged_map',
	message: new RegExp(`^Unsupported or damaged map file: .*${cause}`),
})

test('an overlay turns anticlockwise and keeps its shape on the ground', async () => {
	const { overlays, summary } = await readKml(
		groundOverlay('a.png', [10, 59.9, 10.4, 60.1], { rotation: 90 }),
	)
	assert.deepEqual(rounded(overlays[0].corners), [
		[10, 59.9],
		[10, 60.1],
		[10.4, 60.1],
		[10.4, 59.9],
	])
	assert.deepEqual(rounded([summary.bbox]), [[10, 59.9, 10.4, 60.1]])
})

test('a quad starts at the bottom left, and overlays stack by draw order', async () => {
	const quad = `<GroundOverlay><drawOrder>2</drawOrder><color>80ffffff</color><Icon><href>a.png</href></Icon>
		<gx:LatLonQuad><coordinates>1,1 3,1 4,2 1,3</coordinates></gx:LatLonQuad></GroundOverlay>`
	const { overlays } = await readKml(quad + groundOverlay('a.png', BOX))
	assert.deepEqual(overlays[1].corners, [
		[1, 3],
		[4, 2],
		[3, 1],
		[1, 1],
	])
	assert.deepEqual(
		overlays.map(({ opacity }) => opacity),
		[1, 0.5],
	)
})

test('a box across the antimeridian is the same, written either way', async () => {
	for (const box of [
		[170, 0, -170, 10],
		[170, 0, 190, 10],
		[-190, 0, -170, 10],
	]) {
		assert.deepEqual(
			(await readKml(groundOverlay('a.png', box))).summary.bbox,
			[170, 0, -170, 10],
		)
	}
})

test('linked tiles show at their own zooms, the coarsest when far out and the finest when close', async () => {
	const region = (
		size,
	) => `<Region><LatLonAltBox><west>0</west><east>${size}</east><south>0</south><north>${size}</north></LatLonAltBox>
		<Lod><minLodPixels>128</minLodPixels><maxLodPixels>512</maxLodPixels></Lod></Region>`
	const level = (size, next) =>
		kml(
			region(size) +
				groundOverlay('0.png', [0, 0, size, size]) +
				(next ? link(next) : ''),
		)
	const { overlays } = await read({
		'doc.kml': kml(link('0/0.kml')),
		...{ '0/0.kml': level(360 / 256, '../1/0.kml'), '0/0.png': PNG },
		...{ '1/0.kml': level(360 / 512, '../2/0.kml'), '1/0.png': PNG },
		...{ '2/0.kml': level(360 / 1024), '2/0.png': PNG },
	})
	const whole = (zoom) => zoom && Math.round(zoom)
	assert.deepEqual(
		overlays.map(({ image, minZoom, maxZoom }) => [
			image.path,
			whole(minZoom),
			whole(maxZoom),
		]),
		[
			['0/0.png', 0, 8],
			['1/0.png', 7, 9],
			['2/0.png', 8, null],
		],
	)
})

test('an image is found however its path was written', async () => {
	const paths = [
		['files\\Map.PNG', 'files/map.png'],
		['files/map.png', 'files\\map.png'],
		['./files//my%20map.png?v=2', 'files/my map.png'],
		['100% #1.png', '100% #1.png'],
		['caf\u00e9.png', 'cafe\u0301.png'],
		['C:\\Users\\me\\map.png', 'files/map.png'],
		['file:///Users/me/map.png', 'map.png'],
		['\n <![CDATA[a&b.png]]> ', 'a&b.png'],
		[`data:image/png;base64,${Buffer.from(PNG).toString('base64')}`, 'unused'],
	]
	for (const [href, path] of paths) {
		const { summary } = await read({
			'doc.kml': kml(groundOverlay(href, BOX)),
			[path]: PNG,
		})
		assert.equal(summary.overlays, 1, href)
	}
})

test('the main file may have any name, and macOS litter is ignored', async () => {
	const { summary } = await read({
		'__MACOSX/._Trip.KML': '\0\x05',
		'Trip/a part.kml': kml(pointAt('1,2')),
		'Trip/Trip.KML': kml(
			pointAt('3,4') + link('a part.kml') + link('a part.kml'),
		),
	})
	assert.deepEqual(
		[summary.features, summary.bbox, summary.skipped],
		[2, [1, 2, 3, 4], []],
	)
})

test('prefixes, encodings and spacing do not change what is read', async () => {
	const clean = kml(pointAt('14.5,46.25,0', 'Café'))
	const spellings = [
		clean.replace('<Document>', '<Document xsi:schemaLocation="x">'),
		clean.replace(/<(\/?)(?=[a-zA-Z])/g, '<$1kml:'),
		clean.replace('14.5,46.25,0', '\r\n\t14.5, 46.25 , 0\r\n'),
		`\ufeff\r\n${clean}`,
		Buffer.from(`\ufeff${clean}`, 'utf16le'),
		Buffer.from(clean.replace('UTF-8', 'ISO-8859-1'), 'latin1'),
	]
	const { features } = await read({ 'doc.kml': clean })
	assert.equal(features[0].properties.name, 'Café')
	for (const text of spellings) {
		assert.deepEqual((await read({ 'doc.kml': text })).features, features)
		assert.deepEqual(
			(await readMapFile(memoryFile(Buffer.from(text)))).features,
			features,
		)
	}
})

test('lines, tracks and polygons keep their shape and colours', async () => {
	const ring = (points) =>
		`<LinearRing><coordinates>${points}</coordinates></LinearRing>`
	const { features } = await readKml(`
		<Style id="s"><LineStyle><color>ff0000ff</color><width>4</width></LineStyle><PolyStyle><color>4000ff00</color></PolyStyle></Style>
		<StyleMap id="m"><Pair><key>normal</key><styleUrl>#s</styleUrl></Pair></StyleMap>
		<Folder><Placemark><name>A</name><styleUrl>#m</styleUrl><MultiGeometry>
			<Polygon><outerBoundaryIs>${ring('0,0 4,0 4,4')}</outerBoundaryIs><innerBoundaryIs>${ring('2,1 3,1 3,2 2,1')}</innerBoundaryIs></Polygon>
			<LineString><coordinates>179,0 -179,1</coordinates></LineString>
			<gx:Track><gx:coord>1 2 3</gx:coord><gx:coord/><gx:coord>2 3 4</gx:coord></gx:Track>
		</MultiGeometry></Placemark></Folder>`)
	assert.deepEqual(
		features.map(({ geometry }) => geometry.coordinates),
		[
			[
				[
					[0, 0],
					[4, 0],
					[4, 4],
					[0, 0],
				],
				[
					[2, 1],
					[3, 1],
					[3, 2],
					[2, 1],
				],
			],
			[
				[179, 0],
				[181, 1],
			],
			[
				[1, 2],
				[2, 3],
			],
		],
	)
	assert.deepEqual(features[0].properties, {
		name: 'A',
		stroke: '#ff0000',
		'stroke-opacity': 1,
		'stroke-width': 4,
		fill: '#00ff00',
		'fill-opacity': 0.25,
	})
})

test('all that is left out is reported, and the rest is drawn', async () => {
	const { summary } = await readKml(
		[
			pointAt('1,2'),
			groundOverlay('https://maps.example/a.png', BOX),
			link('//maps.example/b.kml'),
			groundOverlay('../a.png', BOX),
			groundOverlay('scan.tif', BOX),
			groundOverlay('a.png', [1, 1, 1, 2]),
			pointAt('14,5,46,25'),
			pointAt('46,120'),
			'<ScreenOverlay/>',
			link('cut.kml'),
		].join(''),
		{
			'scan.tif': 'II*\0',
			'cut.kml': kml(pointAt('1,2')).slice(0, -9),
			'spare.kml': kml(''),
		},
	)
	assert.deepEqual([summary.features, summary.overlays], [1, 0])
	assert.deepEqual(
		summary.skipped.map(({ reason }) => reason),
		[
			'https://maps.example/a.png is remote, and is never requested',
			'//maps.example/b.kml is remote, and is never requested',
			'../a.png is missing from the archive',
			'scan.tif is not a PNG, JPEG or GIF image',
			'its corners enclose no area',
			'"14,5,46,25" is not longitude,latitude',
			'"46,120" is not longitude,latitude',
			'screen overlays are not drawn',
			'cut.kml is cut short',
			'doc.kml does not link to it',
		],
	)
})

test('a damaged or hostile archive is refused with its cause', async () => {
	const point = kml(pointAt('1,2'))
	const withSize = (size) => {
		const zip = Buffer.from(zipOf({ 'doc.kml': point.padEnd(5e6) }))
		zip.writeUInt32LE(size, zip.lastIndexOf('PK\x01\x02') + 24)
		return zip
	}
	const flipped = Buffer.from(zipOf({ 'doc.kml': point }, { level: 0 }))
	flipped[flipped.indexOf('1,2')] = 0x37
	const cases = [
		[new Uint8Array(), 'the file is empty'],
		[Buffer.from('<html>Not found</html>'), 'neither'],
		[zipOf({ 'doc.kml': point }).subarray(0, 90), 'cut short or corrupt'],
		[flipped, 'doc.kml is corrupt in the archive'],
		[zipOf({ 'a.txt': 'a' }), 'no .kml file'],
		[zipOf({ 'doc.kml': '' }), 'doc.kml is not XML'],
		[zipOf({ 'doc.kml': kml('') }), 'nothing to draw'],
		[zipOf({ 'doc.kml': kml('<Folder>'.repeat(1e5)) }), 'nested too deeply'],
		[
			zipOf({
				'doc.kml': kml(link('b.kml')),
				'b.kml': kml(pointAt('1,2') + link('doc.kml')),
			}),
			'loop',
		],
		[zipOf({ 'doc.kml': point, 'a/../../b': 'x' }), 'leaves the archive'],
		[zipOf({ 'doc.kml': point, '..\\b': 'x' }), 'leaves the archive'],
		[zipOf({ 'doc.kml': point, '/etc/b': 'x' }), 'leaves the archive'],
		[withSize(4e9), 'expands to more than 500 MB'],
		[withSize(1000), 'doc.kml is corrupt in the archive'],
	]
	for (const [bytes, cause] of cases)
		await assert.rejects(readMapFile(memoryFile(bytes)), refusal(cause))
})
