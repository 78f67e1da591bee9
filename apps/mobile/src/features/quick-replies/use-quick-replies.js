import { router } from 'expo-router'
import { useStore } from 'zustand'
import { useClient } from '@/client/ClientProvider'

export const useQuickReplies = () =>
	useStore(useClient().quickReplies.store, ({ replies }) => replies)

export const openEditor = () => router.push('/quick-replies')
