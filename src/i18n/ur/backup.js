// Urdu: backup.
export default {};
