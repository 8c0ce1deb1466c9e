// Loads the text decoder as a phone would. Seeing Node's Buffer, it would take Expo's TextDecoder,
// which knows only UTF-8, for Node's own.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
jest.requireActual('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = nodeBuffer;
