import { z } from 'zod';

const MAX_REPORTED_ISSUES = 5;

/** One line that names each invalid field, such as `cells[2].alertLevel: Too big: …`. */
export function formatIssues({ issues }: Pick<z.ZodError, 'issues'>): string {
  const messages = issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(({ path, message }) => (path.length ? `${z.core.toDotPath(path)}: ${message}` : message));
  if (issues.length > MAX_REPORTED_ISSUES) {
    messages.push(`and ${issues.length - MAX_REPORTED_ISSUES} more`);
  }
  return messages.join('; ');
}
