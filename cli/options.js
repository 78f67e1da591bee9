import { InvalidArgumentError } from 'commander'

/** Parses an option as a whole number within bounds. */
export const wholeNumber = (min, max) => (text) => {
	const number = Number(text)
	if (/^\s*\d+\s*$/.test(text) && number >= min && number <= max) return number
	throw new InvalidArgumentError(`Give a whole number from ${min} to ${max}.`)
}

/** An unset shell variable must not come to mean this folder, or every interface. */
export function notBlank(text) {
	if (text.trim()) return text
	throw new InvalidArgumentError('It is empty.')
}

/** Port 0 takes any free one. */
export const portNumber = wholeNumber(0, 65535)
