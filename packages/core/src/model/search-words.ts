const SHORTHAND = new Map([['db', 'dumbbell'], ['bb', 'barbell'], ['kb', 'kettlebell'], ['bw', 'bodyweight']])

/** Letter case, accents, punctuation and a plural "s" make no difference. */
export function wordsOf(text: string): string[] {
  const plain = text.normalize('NFKD').toLowerCase().replace(/[\u0300-\u036F'’]/g, '')
  const words = plain.split(/[\s,./:;()&+_!?"“”–—-]+/).filter(Boolean)
  return words.map(word => SHORTHAND.get(word) ?? word.replace(/(..[^s]|up)s$/, '$1'))
}
