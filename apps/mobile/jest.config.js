const path = require('node:path')
const aliases = require('./aliases')

// These publish ES modules only, or untranspiled source.
const TRANSFORMED = [
	'@?react-native',
	'@?expo',
	'@exodus',
	'@gorhom',
	'@maplibre',
	'@noble',
	'@shopify',
	'@tmcw',
	'dom(-serializer|elementtype|handler|utils)',
	'ensure-error',
	'entities',
	'htmlparser2',
	'image-dimensions',
	'lucide-react-native',
	'pbf',
	'standard-navigation',
	'uint8array-extras',
]

function project(platform) {
	const preset = require(`jest-expo/${platform}/jest-preset`)
	return {
		preset: `jest-expo/${platform}`,
		displayName: platform,
		roots: ['<rootDir>/src', '<rootDir>/__mocks__'],
		// The shared client needs Babel's helpers, which are installed only here.
		modulePaths: [path.join(__dirname, 'node_modules')],
		moduleNameMapper: Object.fromEntries(
			Object.entries(aliases).map(([prefix, folder]) => [
				`^${prefix}(.*)$`,
				`${folder}$1`,
			]),
		),
		transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
		transformIgnorePatterns: [
			`/node_modules/(?!${TRANSFORMED.join('|')})`,
			'/node_modules/@react-native/babel-preset/',
		],
		setupFiles: ['react-native-gesture-handler/jestSetup'],
		setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
	}
}

module.exports = {
	projects: [project('ios'), project('android')],
	// The first test of a file also pays for transforming all that it imports.
	testTimeout: 60_000,
}
