const SENTENCE = /^\$([A-Z][\x20-\x29\x2b-\x7e]{3,})\*([0-9A-Fa-f]{2})$/;

function checksum(body: string): number {
  let sum = 0;
  for (let at = 0; at < body.length; at++) sum ^= body.charCodeAt(at);
  return sum;
}

/** The address, such as "GPRMC", and then the fields. Null unless the checksum is right. */
export function readSentence(line: string): string[] | null {
  const match = SENTENCE.exec(line);
  return match && checksum(match[1]) === parseInt(match[2], 16) ? match[1].split(',') : null;
}

export function writeSentence(fields: string[]): string {
  const body = fields.join(',');
  return `$${body}*${checksum(body).toString(16).toUpperCase().padStart(2, '0')}\r\n`;
}
