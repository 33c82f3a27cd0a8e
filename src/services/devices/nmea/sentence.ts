/** Of the characters between the dollar sign and the star. */
function checksum(sentence: string, starAt: number): number {
  let sum = 0;
  for (let at = 1; at < starAt; at++) sum ^= sentence.charCodeAt(at);
  return sum;
}

/** Whether a sentence, without its line ending, has a checksum and matches it. */
export function isIntact(sentence: string): boolean {
  const starAt = sentence.length - 3;
  return (
    starAt > 1 &&
    sentence[starAt] === '*' &&
    checksum(sentence, starAt) === Number(`0x${sentence.slice(-2)}`)
  );
}

export function writeSentence(fields: string[]): string {
  const start = `$${fields.join(',')}`;
  return `${start}*${checksum(start, start.length).toString(16).toUpperCase().padStart(2, '0')}\r\n`;
}
