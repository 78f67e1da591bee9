export default { forceWifiUsageWithOptions: jest.fn(async () => null) }
