// English: roster.
export default {};
