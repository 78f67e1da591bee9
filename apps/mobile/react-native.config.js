module.exports = {
	dependencies: {
		// On Android it is Google Maps, which needs an API key and Play services.
		'react-native-maps': { platforms: { android: null } },
		'@maplibre/maplibre-react-native': { platforms: { ios: null } },
		'react-native-wifi-reborn': { platforms: { ios: null } },
	},
}
