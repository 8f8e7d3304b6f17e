export function sessionName(session: { name: string }): string {
  return session.name.trim() || 'Unnamed'
}
