// English: messages.
export default {};
