// How the import asks where it is not sure, and reads on meanwhile with the answer that it proposes.

/**
 * `ask({ key, kind, choices })` gives the choice whose `value` is `answers[key]`, or else the first.
 * `questions` lists all that was asked, each with its `answer` if it has one.
 */
export function collectQuestions(answers) {
  const questions = [];
  function ask(question) {
    const answer = question.choices.find(({ value }) => value === answers[question.key]);
    questions.push({ ...question, answer });
    return answer ?? question.choices[0];
  }
  return { ask, questions };
}

/** Choices that are only their values, which are separated by spaces. */
export const choicesOf = (values) => values.split(' ').map((value) => ({ value }));
