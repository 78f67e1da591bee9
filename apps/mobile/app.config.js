const { version } = require('../../package.json')
const palettes = require('./src/theme/palettes.json')

const APP_ID = 'org.meshteam.awareness'
const BRAND = palettes.light.primary

const REASONS = {
	location:
		'Your position is shown on the map and shared with your team through its own nodes.',
	lockedLocation:
		'Your team keeps seeing where you are, and zone alerts keep working, while the phone is locked.',
	camera: 'Take photos to send to your team.',
	photos: 'Choose photos to send to your team.',
	localNetwork: 'The app finds your team’s node on its Wi-Fi and talks to it.',
}

module.exports = {
	name: 'Mesh Team',
	slug: 'mesh-team-awareness',
	version,
	scheme: 'meshteam',
	platforms: ['ios', 'android', 'web'],
	userInterfaceStyle: 'automatic',
	icon: './assets/icon.png',
	ios: {
		bundleIdentifier: APP_ID,
		supportsTablet: true,
		infoPlist: {
			NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
			NSLocalNetworkUsageDescription: REASONS.localNetwork,
			NSBonjourServices: ['_mesh-team._tcp'],
		},
	},
	android: {
		package: APP_ID,
		// A backup would copy the app's data to Google.
		allowBackup: false,
		adaptiveIcon: {
			foregroundImage: './assets/adaptive-icon.png',
			monochromeImage: './assets/adaptive-icon.png',
			backgroundColor: BRAND,
		},
		blockedPermissions: [
			'android.permission.SYSTEM_ALERT_WINDOW',
			'com.google.android.c2dm.permission.RECEIVE',
			'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
		],
	},
	web: {
		name: 'Mesh Team Awareness',
		output: 'single',
		favicon: './assets/favicon.png',
	},
	plugins: [
		// Mods run last to first, and this one undoes what later ones add.
		'./plugins/with-no-hosted-services',
		'./plugins/with-locked-screen-audio',
		'./plugins/with-room-for-history',
		['expo-router', { sitemap: false }],
		['expo-build-properties', { android: { usesCleartextTraffic: true } }],
		[
			'expo-splash-screen',
			{
				image: './assets/splash-icon.png',
				imageWidth: 120,
				backgroundColor: palettes.light.background,
				dark: { backgroundColor: palettes.dark.background },
			},
		],
		[
			'expo-location',
			{
				locationWhenInUsePermission: REASONS.location,
				locationAlwaysAndWhenInUsePermission: REASONS.lockedLocation,
				locationAlwaysPermission: REASONS.lockedLocation,
				motionUsagePermission: false,
				isIosBackgroundLocationEnabled: true,
				isAndroidForegroundServiceEnabled: true,
			},
		],
		[
			'expo-camera',
			{
				cameraPermission: REASONS.camera,
				// The scanner would link Google's ML Kit. The prebuilt Android library always does, so
				// package.json has this one built from source.
				barcodeScannerEnabled: false,
			},
		],
		['expo-image-picker', { photosPermission: REASONS.photos }],
		[
			'expo-notifications',
			{ icon: './assets/notification-icon.png', color: BRAND },
		],
		[
			'expo-secure-store',
			{ configureAndroidBackup: false, faceIDPermission: false },
		],
		'react-native-quick-crypto',
	],
}
