export function describeCause(cause: string | null): string {
  return cause ?? '';
}
