import path from 'node:path';

/** `npm run` changes to the repository root and keeps the user's own directory in `INIT_CWD`. */
export function resolveUserPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}
