// The file picker. The owner cancels, unless a test has called `willPickFile`.
export const getDocumentAsync = jest.fn(async () => ({ canceled: true, assets: null }));
