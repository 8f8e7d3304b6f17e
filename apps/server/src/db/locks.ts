/** Keys of PostgreSQL advisory locks, which make backend processes take turns. */
export const LOCKS = { migrations: 7_310_001, content: 7_310_002 } as const
