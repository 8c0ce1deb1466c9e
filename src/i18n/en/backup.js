// English: backup.
export default {};
