const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')
const aliases = require('./aliases')

const config = getDefaultConfig(__dirname)
const rootModules = path.join(__dirname, '../../node_modules')

config.watchFolders = [aliases['@core/'], rootModules]
// The shared client needs Babel's helpers, which are installed only here.
config.resolver.nodeModulesPaths = [
	path.join(__dirname, 'node_modules'),
	rootModules,
]
// SQLite is WebAssembly in a browser.
config.resolver.assetExts.push('wasm')

config.resolver.resolveRequest = (context, name, platform) => {
	const prefix = Object.keys(aliases).find((key) => name.startsWith(key))
	const target = prefix ? aliases[prefix] + name.slice(prefix.length) : name
	return context.resolveRequest(context, target, platform)
}

module.exports = config
