import assert from 'node:assert/strict'
import { spawn, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { createServer } from 'node:net'
import { test } from 'node:test'
import { ManualClock } from '../../../src/clock/manual-clock.js'
import { until } from '../../../testing/until.js'
import { GpsdReader } from './gpsd.js'

const GPSD = ['gpsd', '/usr/sbin/gpsd'].find(
	(path) => !spawnSync(path, ['-V']).error,
)

async function serve(t, onConnection) {
	const server = createServer((socket) =>
		onConnection?.(socket.on('error', () => {}).resume()),
	)
	await once(server.listen(0, '127.0.0.1'), 'listening')
	t.after(() => server.close())
	return { server, address: { host: '127.0.0.1', port: server.address().port } }
}

function follow(t, address) {
	const clock = new ManualClock()
	const reader = new GpsdReader({ address, clock })
	t.after(() => reader.close())
	return { reader, clock }
}

function nmea(body) {
	const sum = Buffer.from(body).reduce((a, b) => a ^ b)
	return `$${body}*${sum.toString(16).toUpperCase().padStart(2, '0')}\r\n`
}

test(
	'it follows a real gpsd from no fix to a fix, with the satellites’ time',
	{ skip: !GPSD && 'gpsd is not installed' },
	async (t) => {
		let hasFix = false
		let second = 0
		const receiver = await serve(t, (socket) => {
			const timer = setInterval(() => {
				const time = new Date(Date.UTC(2027, 0, 5, 10, 0, second++))
					.toISOString()
					.slice(11, 19)
					.replaceAll(':', '')
				const place = hasFix ? '4621.600,N,01405.400,W' : ',,,'
				socket.write(
					nmea(
						`GPRMC,${time},${hasFix ? 'A' : 'V'},${place},0.0,0.0,050127,,`,
					) +
						nmea(
							`GPGGA,${time},${place},${Number(hasFix)},08,0.9,545.4,M,46.9,M,,`,
						),
				)
			}, 50)
			socket.on('close', () => clearInterval(timer))
		})
		const { server, address } = await serve(t)
		await new Promise((resolve) => server.close(resolve))
		const source = `tcp://127.0.0.1:${receiver.address.port}`
		const gpsd = spawn(GPSD, ['-N', '-b', '-S', address.port, source], {
			stdio: 'ignore',
			// Its own shared memory, apart from that of any gpsd which the machine runs.
			env: { ...process.env, GPSD_SHM_KEY: String(0x4d540000 + address.port) },
		})
		t.after(() => gpsd.kill())

		const { reader, clock } = follow(t, address)
		await until(async () => {
			if (!reader.answering) await clock.advance(5000)
			return reader.reading().gps === 'no_fix'
		})
		assert.equal(reader.time(), undefined)
		hasFix = true
		await until(() => reader.reading().gps === 'fix')
		assert.deepEqual(reader.reading(), {
			gps: 'fix',
			lat: 46.36,
			lon: -14.09,
			gpsDropped: 0,
		})
		assert.match(new Date(reader.time()).toISOString(), /^2027-01-05T10:/)
	},
)

test('garbage is counted, and a gpsd that falls silent leaves no old fix behind', async (t) => {
	const { address } = await serve(t, (socket) => {
		socket.write('not json\n{"class":"TPV","mode":3,"lat":91,"lon":0}\n')
		socket.write(
			'{"class":"SKY"}\r\n{"class":"TPV","mode":3,"lat":46.5,"lon":14}\r\n',
		)
	})
	const { reader, clock } = follow(t, address)
	await until(() => reader.reading().gps)
	assert.deepEqual(reader.reading(), {
		gps: 'fix',
		lat: 46.5,
		lon: 14,
		gpsDropped: 2,
	})
	await clock.advance(15_000)
	assert.deepEqual(reader.reading(), {
		gps: null,
		lat: null,
		lon: null,
		gpsDropped: 2,
	})
})
