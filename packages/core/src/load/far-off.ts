const TOO_HEAVY = 1.5
const TOO_LIGHT = 0.4
/** Light weights double in one honest step. */
const LEAST_GAP_KG = 10

/** The nearest known load when `kg` looks like a slip of the thumb (525 for 52.5); otherwise nothing. */
export function farOffFrom(kg: number, knownKg: readonly number[]): number | undefined {
  const known = knownKg.filter(load => load > 0)
  if (kg === 0 || known.length === 0)
    return undefined
  const heaviest = Math.max(...known)
  const lightest = Math.min(...known)
  if (kg > heaviest * TOO_HEAVY && kg - heaviest >= LEAST_GAP_KG)
    return heaviest
  return kg < lightest * TOO_LIGHT && lightest - kg >= LEAST_GAP_KG ? lightest : undefined
}
