// Urdu: roster.
export default {};
