const { withPlugins } = require('expo/config-plugins')

const MICROPHONE_USAGE =
	'Push-to-talk sends your voice to your team, only while you hold the talk button.'

/** Lets push-to-talk listen and talk behind the lock screen. */
module.exports = function withLockedScreenAudio(config) {
	return withPlugins(config, [
		[
			'expo-audio',
			{
				microphonePermission: MICROPHONE_USAGE,
				// It plays only the cue tones, so its two services would never run.
				enableBackgroundPlayback: false,
				enableBackgroundRecording: false,
			},
		],
		[
			'react-native-audio-api',
			{
				iosBackgroundMode: true,
				androidForegroundService: true,
				androidFSTypes: ['mediaPlayback', 'microphone'],
				androidPermissions: [
					'android.permission.FOREGROUND_SERVICE',
					'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
					'android.permission.FOREGROUND_SERVICE_MICROPHONE',
					'android.permission.POST_NOTIFICATIONS',
				],
				// Its build would otherwise download these, and only PCM is played.
				disableFFmpeg: true,
				disableStaticExternalLibs: true,
			},
		],
	])
}
