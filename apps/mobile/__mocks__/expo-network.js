export const getIpAddressAsync = jest.fn(async () => '0.0.0.0')
export const addNetworkStateListener = jest.fn(() => ({ remove() {} }))
