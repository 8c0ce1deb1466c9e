// Android's navigation bar, which keeps the look it was last given.
export const NavigationBar = { setStyle: jest.fn() };
