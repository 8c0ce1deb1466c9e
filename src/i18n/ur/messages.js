// Urdu: messages.
export default {};
