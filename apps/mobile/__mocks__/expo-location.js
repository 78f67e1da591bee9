const GRANTED = { status: 'granted', granted: true, canAskAgain: true }

export const Accuracy = { Highest: 5 }
export const ActivityType = { Fitness: 3 }
export const getForegroundPermissionsAsync = jest.fn(async () => GRANTED)
export const requestForegroundPermissionsAsync = jest.fn(async () => GRANTED)
export const hasServicesEnabledAsync = jest.fn(async () => true)
export const watchPositionAsync = jest.fn(async () => ({ remove: jest.fn() }))
export const startLocationUpdatesAsync = jest.fn(async () => {})
export const stopLocationUpdatesAsync = jest.fn(async () => {})
