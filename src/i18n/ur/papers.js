// Urdu: papers.
export default {};
