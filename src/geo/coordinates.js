import * as mgrsModule from 'mgrs'
import utm from 'utm'

// Node loads this package as CommonJS and Metro as an ES module.
const mgrs = mgrsModule.default ?? mgrsModule

export const COORDINATE_FORMATS = [
	{ value: 'dd', label: 'DD', name: 'Decimal degrees' },
	{ value: 'ddm', label: 'DDM', name: 'Degrees and minutes' },
	{ value: 'utm', label: 'UTM', name: 'UTM' },
	{ value: 'mgrs', label: 'MGRS', name: 'MGRS' },
]

/** Five decimals are about a metre. Rounding first avoids "-0.00000". */
const decimalDegrees = (degrees) => (Math.round(degrees * 1e5) / 1e5).toFixed(5)

function degreesAndMinutes(degrees, [positive, negative]) {
	// Rounded as a whole, so 59.9996′ carries into the degrees.
	const thousandths = Math.round(Math.abs(degrees) * 60_000)
	const minutes = ((thousandths % 60_000) / 1000).toFixed(3).padStart(6, '0')
	const hemisphere = degrees < 0 && thousandths ? negative : positive
	return `${Math.floor(thousandths / 60_000)}° ${minutes}' ${hemisphere}`
}

const FORMATTERS = {
	dd: ({ lat, lon }) => `${decimalDegrees(lat)}, ${decimalDegrees(lon)}`,
	ddm: ({ lat, lon }) =>
		`${degreesAndMinutes(lat, 'NS')}, ${degreesAndMinutes(lon, 'EW')}`,
	utm({ lat, lon }) {
		const { zoneNum, zoneLetter, easting, northing } = utm.fromLatLon(lat, lon)
		return `${zoneNum}${zoneLetter} ${Math.floor(easting)}E ${Math.floor(northing)}N`
	},
	mgrs: ({ lat, lon }) =>
		mgrs.forward([lon, lat]).replace(/(\D\D)(\d{5})(\d{5})$/, ' $1 $2 $3'),
}

/** UTM and MGRS stop short of the poles, where decimal degrees stand in. */
export function formatCoordinates({ lat, lon }, format) {
	const offGrid =
		(format === 'utm' || format === 'mgrs') && (lat < -80 || lat >= 84)
	// 180° east is the western edge of zone 1; there is no zone 61.
	return FORMATTERS[offGrid ? 'dd' : format]({
		lat,
		lon: lon === 180 ? -180 : lon,
	})
}
