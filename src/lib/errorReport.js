// An error and its causes as text that is safe to share. A message can quote a file's name or a
// row, so only the words that errors are made of are kept, and the rest become "…".

const ERROR_WORDS = new Set(
  `a aborted access after already an and app at be been blocked broken busy by call called can cannot
  change check checks closed column constraint copy corrupt corrupted could create database db defined
  delete denied device differs directory disk does end ended error exist exists expected failed file
  finalizing for foreign found from full function gate had has i image in input invalid is it its job
  json key left locked malformed memory mismatch missing move native no not null o object of on open
  or other out parse permission printing properties property read reading readonly rejected run
  something source space statement stopped such syntax table than the timed to token too transaction
  tried type unable undefined unexpected unique unknown unsupported upgrade used value waited was
  while with write`.split(/\s+/),
);
const CODE_NAME = /^([a-z]+([A-Z][a-z]+)+|(ERR|SQLITE)_[A-Z_]+|[A-Za-z]+(Error|Exception))$/;
const STACK_FRAME = /^\s+at (?:async )?([\w$.<>]+) \(.*?(:\d+:\d+)?\)$/;
const MAX_CAUSES = 4;
const MAX_FRAMES = 5;
const MAX_MESSAGE = 300;

function safeWords(text) {
  return String(text)
    .slice(0, MAX_MESSAGE)
    .replace(/[^\s.,:;/()'"]+/g, (word) =>
      ERROR_WORDS.has(word.toLowerCase()) || CODE_NAME.test(word) ? word : '…',
    )
    .replace(/…([\s./]*…)+/g, '…');
}

function describeOne(error) {
  const frames = String(error.stack ?? '')
    .split('\n')
    .flatMap((line) => line.match(STACK_FRAME)?.slice(1).join('') ?? [])
    .slice(0, MAX_FRAMES);
  const parts = new Set([error.name, error.code, error.message ?? error].filter(Boolean));
  return [safeWords([...parts].join(': ')), ...frames].join('\n  at ');
}

export function describeError(error) {
  const chain = [];
  for (let link = error; link && chain.length < MAX_CAUSES; link = link.cause) chain.push(link);
  return chain.map(describeOne).join('\nCaused by ');
}
