// The share sheet, which closes at once.
export const shareAsync = jest.fn(async () => {});
