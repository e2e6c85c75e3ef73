/** A citation such as [2] or [1, 3], with the space before it. Code is matched too, so that `items[0]` is left alone. */
const CODE_OR_MARK = /```[^]*?```|`[^`\n]*`|( ?)\[(\d{1,4}(?:, ?\d{1,4}){0,15})\]/g;

export const sourceOf = ({ docId, title, path, start, text }) => ({
  docId,
  title,
  path,
  passage: [start, start + text.length],
});

/**
 * Keeps the citations of passages that the model was given, numbered in the order of their first use, and removes any
 * other. An answer that cites nothing is credited to the best passage.
 */
export const checkCitations = (answer, passages) => {
  const cited = [];
  const renumber = (number) => {
    const passage = passages[number - 1];
    if (!passage) return '';
    if (!cited.includes(passage)) cited.push(passage);
    return `[${cited.indexOf(passage) + 1}]`;
  };
  const content = answer.replace(CODE_OR_MARK, (match, space, numbers) => {
    if (!numbers) return match;
    const marks = numbers.split(',').map(renumber).join('');
    return marks && space + marks;
  });
  return { content, sources: (cited.length > 0 ? cited : passages.slice(0, 1)).map(sourceOf) };
};
