export const Image = { compress: jest.fn() }
