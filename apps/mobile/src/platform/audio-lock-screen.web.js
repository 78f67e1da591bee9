const nothing = async () => {}

/** A page cannot open the microphone behind a lock screen. */
export const openLockScreen = () => ({
	show: nothing,
	allowMicrophone: nothing,
	close: nothing,
})
