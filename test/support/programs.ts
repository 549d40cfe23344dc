import { execFileSync } from 'node:child_process';
import which from 'which';

/** Whether an optional program is missing, so that its test is skipped. Throws instead when CI=true. */
export function isProgramMissing(name: string): boolean {
  if (which.sync(name, { nothrow: true })) return false;
  if (process.env.CI === 'true') throw new Error(`${name} is required when CI=true`);
  console.warn(`Skipping tests that need ${name}, which is not on PATH`);
  return true;
}

export const extractPdfText = (pdf: Uint8Array): string =>
  execFileSync('pdftotext', ['-', '-'], { input: pdf, encoding: 'utf8' });
