import { useEffect } from 'react'

// Screens are rendered one at a time here. The browser tests cover getting between them.
export const router = {
	back: jest.fn(),
	canGoBack: jest.fn(() => true),
	dismissTo: jest.fn(),
	navigate: jest.fn(),
	push: jest.fn(),
	replace: jest.fn(),
	setParams: jest.fn(),
}
export const useRouter = () => router
export const useIsFocused = jest.fn(() => true)
export const useLocalSearchParams = jest.fn(() => ({}))
export const usePathname = jest.fn(() => '/')
export const useNavigation = jest.fn(() => ({ addListener: () => () => {} }))
export const useFocusEffect = (effect) => useEffect(effect, [effect])
