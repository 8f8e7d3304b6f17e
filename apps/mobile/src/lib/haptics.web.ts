/** Web pages do not buzz on a press. */
export function pressHaptic(): void {}
