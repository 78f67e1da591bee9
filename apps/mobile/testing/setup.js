import { configure } from '@testing-library/react-native'
import { AppState } from 'react-native'

configure({ asyncUtilTimeout: 15_000 })

beforeEach(() => {
	AppState.currentState = 'active'
})
