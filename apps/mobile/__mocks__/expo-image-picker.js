export const getMediaLibraryPermissionsAsync = jest.fn(async () => ({
	status: 'undetermined',
	granted: false,
	canAskAgain: true,
}))
export const launchImageLibraryAsync = jest.fn(async () => ({
	canceled: true,
	assets: null,
}))
