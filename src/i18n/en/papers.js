// English: papers.
export default {};
