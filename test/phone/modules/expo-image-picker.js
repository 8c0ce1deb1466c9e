// The camera and the gallery. The owner cancels, unless a test says otherwise.
const CANCELLED = { canceled: true, assets: null };

export const requestCameraPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const launchCameraAsync = jest.fn(async () => CANCELLED);
export const launchImageLibraryAsync = jest.fn(async () => CANCELLED);
export const getPendingResultAsync = jest.fn(async () => null);
