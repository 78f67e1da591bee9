const GRANTED = { status: 'granted', granted: true, canAskAgain: true }

export const getRecordingPermissionsAsync = jest.fn(async () => GRANTED)
export const requestRecordingPermissionsAsync = jest.fn(async () => GRANTED)
export const setAudioModeAsync = jest.fn(async () => {})
export const setIsAudioActiveAsync = jest.fn(async () => {})
export const createAudioPlayer = jest.fn(() => ({
	seekTo: jest.fn(async () => {}),
	play: jest.fn(),
}))
