import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { fuzzOptions } from '../../../testing/fuzz.js'
import { parseSource, tileUrl } from './sources.js'

const URL_TEMPLATE = 'https://tiles.example/{z}/{x}/{y}.png?key=SECRET'
const parse = (text) => parseSource(Buffer.from(text), 'topo')
const withTopo = (topo) => JSON.stringify({ topo })

test('a source is the same however the file was saved or its keys were spelt', () => {
	const clean = withTopo({ url: URL_TEMPLATE, maxZoom: 15 })
	const source = {
		url: URL_TEMPLATE,
		attribution: '',
		maxZoom: 15,
		tilesPerSecond: 10,
	}
	for (const text of [
		clean,
		`\ufeff${clean}\r\n`,
		`// From the county\n${clean.replace('}}', ',},}')}`,
		Buffer.from(`\ufeff${clean}`, 'utf16le'),
		JSON.stringify({
			Topo: { URL: ` ${URL_TEMPLATE} `, max_zoom: '15', attribution: null },
			street: 7,
		}),
	]) {
		assert.deepEqual(parse(text), source)
	}
})

test('placeholders are filled as other map tools spell them', () => {
	const tile = { z: 3, x: 4, y: 1 }
	assert.equal(
		tileUrl('{s}.x/{Z}/%7Bx%7D/{$y}/${zoom}/{-y}', tile),
		'a.x/3/4/1/3/6',
	)
})

test('a fault names its place, and never quotes an address', () => {
	const cases = [
		[
			withTopo({ url: 'https://tiles.example/{z}/{x}.png' }),
			/"topo.url": it must be http or https/,
		],
		[withTopo({ url: 'file:///{z}/{x}/{y}' }), /"topo.url"/],
		[withTopo({ url: URL_TEMPLATE, maxZoom: 99 }), /from 0 to 24/],
		[withTopo({ url: URL_TEMPLATE, zoom: 9 }), /"topo.zoom": it takes only/],
		[withTopo({ url: URL_TEMPLATE, file: 'a' }), /either "file" or "url"/],
		[`{\n"topo": {"url": "${URL_TEMPLATE}" "a"}}`, /not valid JSON at line 2$/],
	]
	for (const [text, message] of cases) {
		assert.throws(
			() => parse(text),
			(error) => message.test(error.message) && !/SECRET/.test(error.message),
		)
	}
})

test('any content gives a source, no source or a clear fault', () => {
	const key = fc.constantFrom(
		'url',
		'file',
		'maxZoom',
		'attribution',
		'__proto__',
		'constructor',
	)
	const entry = fc.dictionary(
		key,
		fc.oneof(fc.jsonValue(), fc.constant(URL_TEMPLATE)),
	)
	fc.assert(
		fc.property(
			fc.oneof(fc.string(), fc.json(), entry.map(withTopo)),
			(text) => {
				try {
					const source = parse(text)
					assert.ok(source === undefined || source.file || source.url)
				} catch (error) {
					assert.equal(error.code, 'bad_source', error.stack)
				}
			},
		),
		fuzzOptions,
	)
})
