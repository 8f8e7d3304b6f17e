export function setSystemTheme(_choice: string): void {}
