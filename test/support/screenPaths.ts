import { readdirSync } from 'node:fs';

/** The paths of all member screens, such as `/runs/[runId]`. */
export function listScreenPaths(): string[] {
  return readdirSync('mobile/app/(member)', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file.replace('(tabs)/', '').replace(/\/?(index)?\.tsx$/, '')}`)
    .sort();
}
