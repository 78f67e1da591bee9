import { router } from 'expo-router'

export const openNode = ({ id }) =>
	router.push({ pathname: '/node', params: { id } })
