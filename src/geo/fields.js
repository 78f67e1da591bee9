import * as v from 'valibot'

const degrees = (name, limit) => {
	const message = `A ${name} is a number from -${limit} to ${limit}`
	return v.pipe(
		v.number(message),
		v.minValue(-limit, message),
		v.maxValue(limit, message),
	)
}

export const latitudeField = degrees('latitude', 90)
export const longitudeField = degrees('longitude', 180)
