// Generates both native projects, which takes no SDK, and reads the settings that they would be built with.
import assert from 'node:assert/strict'
import { execFile } from 'node:child_process'
import * as fs from 'node:fs'
import { createRequire } from 'node:module'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { after, before, test } from 'node:test'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'

const ROOT = fileURLToPath(new URL('..', import.meta.url))
const APP = path.join(ROOT, 'apps/mobile')
const NOT_COPIED = /^(node_modules|ios|android|dist|\.expo)$/
const fromApp = createRequire(path.join(APP, 'package.json'))

// In a copy, since prebuild would overwrite a developer's own native folders.
const scratch = fs.mkdtempSync(path.join(tmpdir(), 'mesh-team-'))
const copy = path.join(scratch, 'apps/mobile')
const read = (file) => fs.readFileSync(path.join(copy, file), 'utf8')
const plist = (file) => fromApp('@expo/plist').default.parse(read(file))

let info, application, permissions, gradle, linked

async function expo(tool, ...args) {
	const { stdout } = await promisify(execFile)(
		process.execPath,
		[path.join(APP, 'node_modules/expo/bin', tool), ...args],
		{
			cwd: tool === 'cli' ? copy : APP,
			env: {
				...process.env,
				CI: '1',
				EXPO_OFFLINE: '1',
				EXPO_NO_TELEMETRY: '1',
			},
		},
	)
	return stdout
}

const autolink = async (command, platform) =>
	JSON.parse(await expo('autolinking', command, '-p', platform, '--json'))

function valuesByName(elements, attribute) {
	return Object.fromEntries(
		elements.map(({ $ }) => [$['android:name'], $[attribute]]),
	)
}

before(async () => {
	fs.cpSync(APP, copy, {
		recursive: true,
		filter: (source) => !NOT_COPIED.test(path.relative(APP, source)),
	})
	fs.cpSync(path.join(ROOT, 'package.json'), path.join(scratch, 'package.json'))
	fs.symlinkSync(
		path.join(APP, 'node_modules'),
		path.join(copy, 'node_modules'),
	)

	const [android, ios, expoModules] = await Promise.all([
		autolink('react-native-config', 'android'),
		autolink('react-native-config', 'ios'),
		autolink('resolve', 'android'),
		expo('cli', 'prebuild', '--no-install'),
	])
	linked = { android: android.dependencies, ios: ios.dependencies, expoModules }

	const { manifest } = await fromApp(
		'expo/config-plugins',
	).AndroidConfig.Manifest.readAndroidManifestAsync(
		path.join(copy, 'android/app/src/main/AndroidManifest.xml'),
	)
	application = manifest.application[0]
	permissions = valuesByName(manifest['uses-permission'], 'tools:node')
	gradle = read('android/gradle.properties').split('\n')
	info = plist('ios/MeshTeam/Info.plist')
})
after(() => fs.rmSync(scratch, { recursive: true, force: true }))

function assertPermitted(...names) {
	for (const name of names.map((short) => `android.permission.${short}`)) {
		assert.ok(name in permissions && permissions[name] !== 'remove', name)
	}
}

test('push services are switched off', () => {
	const switches = valuesByName(application['meta-data'], 'android:value')
	assert.equal(switches.firebase_messaging_auto_init_enabled, 'false')
	assert.equal(switches.firebase_data_collection_default_enabled, 'false')
	assert.equal(switches['expo.modules.updates.ENABLED'], 'false')
	assert.equal(
		permissions['com.google.android.c2dm.permission.RECEIVE'],
		'remove',
	)
	assert.deepEqual(Object.keys(plist('ios/MeshTeam/MeshTeam.entitlements')), [])
	assert.ok(!info.UIBackgroundModes.includes('remote-notification'))
})

test('no code asks for a push token, or for the address that a browser gets from a web service', () => {
	const sources = fs
		.readdirSync(path.join(copy, 'src'), { recursive: true })
		.filter((file) => /(?<!\.test)\.js$/.test(file))
	const using = (pattern) =>
		sources.filter((file) => pattern.test(read(`src/${file}`)))

	assert.deepEqual(using(/PushToken/), [])
	// This one has a twin for the web.
	assert.deepEqual(using(/'expo-network'/), ['platform/network.js'])
	assert.ok(sources.includes('platform/network.web.js'))
	assert.deepEqual(
		using(/mayShowUserSettingsDialog: false/),
		using(/watchPositionAsync/),
	)
})

test('the barcode scanner is left out, and with it ML Kit', () => {
	const pods = JSON.parse(read('ios/Podfile.properties.json'))
	assert.equal(pods['expo.camera.barcode-scanner-enabled'], 'false')
	assert.ok(gradle.includes('expo.camera.barcode-scanner-enabled=false'))
	assert.deepEqual(linked.expoModules.configuration.buildFromSource, [
		'expo-camera',
	])
})

test('Android links MapLibre and not Google Maps, and iOS links react-native-maps', () => {
	assert.ok(linked.android['@maplibre/maplibre-react-native'])
	assert.equal(linked.android['react-native-maps'], undefined)
	assert.ok(linked.ios['react-native-maps'])
	assert.equal(linked.ios['@maplibre/maplibre-react-native'], undefined)
})

test('Android makes no backup', () => {
	assert.equal(application.$['android:allowBackup'], 'false')
})

test('the audio library downloads no binaries', () => {
	assert.ok(gradle.includes('disableAudioapiFFmpeg=true'))
	assert.ok(gradle.includes('disableAudioapiStaticExternalLibs=true'))
	assert.match(read('ios/Podfile'), /DISABLE_AUDIOAPI_FFMPEG'\] = '1'/)
	assert.match(
		read('ios/Podfile'),
		/DISABLE_AUDIOAPI_STATIC_EXTERNAL_LIBS'\] = '1'/,
	)
})

test('a release build can find and reach a node', () => {
	assert.equal(application.$['android:usesCleartextTraffic'], 'true')
	assert.ok(linked.android['react-native-wifi-reborn'])
	assert.equal(info.NSAppTransportSecurity.NSAllowsLocalNetworking, true)
	assert.ok(info.NSBonjourServices.includes('_mesh-team._tcp'))
})

test('Android has room for a long history', () => {
	assert.ok(gradle.includes('AsyncStorage_db_size_in_MB=1024'))
})

test('voice and location may run behind the lock screen', () => {
	assert.ok(info.UIBackgroundModes.includes('audio'))
	assert.ok(info.UIBackgroundModes.includes('location'))
	assert.deepEqual(
		Object.values(
			valuesByName(application.service, 'android:foregroundServiceType'),
		),
		['mediaPlayback|microphone'],
	)
	assertPermitted(
		'FOREGROUND_SERVICE',
		'FOREGROUND_SERVICE_LOCATION',
		'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
		'FOREGROUND_SERVICE_MICROPHONE',
		'POST_NOTIFICATIONS',
		'RECORD_AUDIO',
	)
})

test('each permission prompt says what the team gets from it', () => {
	const prompts = Object.entries(info).filter(([key]) =>
		key.endsWith('UsageDescription'),
	)
	for (const [key, text] of prompts) assert.match(text, /team/, key)
	for (const kind of [
		'Camera',
		'LocalNetwork',
		'LocationWhenInUse',
		'Microphone',
		'PhotoLibrary',
	]) {
		assert.ok(info[`NS${kind}UsageDescription`], kind)
	}
})

test('both platforms get the icon and the splash screen', () => {
	for (const file of [
		'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_foreground.webp',
		'android/app/src/main/res/drawable-xxxhdpi/splashscreen_logo.png',
		'ios/MeshTeam/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
		'ios/MeshTeam/Images.xcassets/SplashScreenLogo.imageset/image@3x.png',
	]) {
		assert.ok(fs.statSync(path.join(copy, file)).size > 1000, file)
	}
})
