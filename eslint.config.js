import { builtinModules } from 'node:module'
import js from '@eslint/js'
import expo from 'eslint-config-expo/flat.js'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'

const TESTS = ['**/*.test.js', '**/test-helpers.js']

const folders = (...names) => ({
	regex: `^(\\.\\./)+(${names.join('|')})/`,
	message: 'See "Folders" in docs/ARCHITECTURE.md for what may import what.',
})
const NODE_MODULES = {
	regex: `^(node:.*|${builtinModules.join('|')})$`,
	message: 'This code also runs on a phone.',
}
const UI_LIBRARIES = {
	regex: '^(react|expo|@expo|@react-native|zustand$)',
	message: 'Only the app may use React or Expo.',
}
const TOOLING = ['e2e', 'bench', 'scripts', 'testing']

const boundary = (files, patterns) => ({
	files: [files],
	ignores: TESTS,
	rules: { 'no-restricted-imports': ['error', { patterns }] },
})

export default defineConfig([
	globalIgnores([
		'**/dist/',
		'**/.expo/',
		'test-results/',
		'apps/mobile/{ios,android}/',
		'apps/mobile/public/**/*.mjs',
	]),
	js.configs.recommended,
	{
		rules: {
			eqeqeq: ['error', 'smart'],
			'prefer-const': 'error',
			'no-unused-vars': ['error', { ignoreRestSiblings: true }],
		},
	},
	{
		ignores: ['src/**', 'apps/**'],
		languageOptions: { globals: globals.nodeBuiltin },
	},
	{
		// Playwright runs some of their functions inside the page.
		files: ['e2e/**', 'bench/**', 'scripts/**'],
		languageOptions: { globals: globals.browser },
	},
	{
		// No timers here: Android stops them on a locked phone, so they come from the clock port.
		files: ['src/**'],
		languageOptions: {
			globals: { TextDecoder: 'readonly', TextEncoder: 'readonly' },
		},
	},
	{
		files: ['src/clock/**', ...TESTS.map((pattern) => `src/${pattern}`)],
		languageOptions: { globals: globals.nodeBuiltin },
	},
	{
		files: ['apps/mobile/**'],
		extends: [expo],
		settings: { react: { version: '19.2' } },
		rules: {
			// Metro resolves aliases and platform files, and the export in `npm test` proves it.
			'import/no-unresolved': 'off',
			'import/namespace': 'off',
		},
	},
	{
		files: [
			...TESTS.map((pattern) => `apps/mobile/${pattern}`),
			'apps/mobile/{__mocks__,testing,plugins}/**',
			'apps/mobile/*.js',
		],
		languageOptions: { globals: { ...globals.node, ...globals.jest } },
	},
	boundary('src/**', [
		NODE_MODULES,
		UI_LIBRARIES,
		folders('backend', 'cli', 'apps', ...TOOLING),
	]),
	boundary('backend/**', [UI_LIBRARIES, folders('cli', 'apps', ...TOOLING)]),
	boundary('cli/**', [UI_LIBRARIES, folders('apps', ...TOOLING)]),
	boundary('apps/mobile/src/**', [
		NODE_MODULES,
		folders('backend', 'cli', ...TOOLING),
	]),
])
