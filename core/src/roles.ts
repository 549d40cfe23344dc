export const roles = ['guard', 'supervisor', 'admin', 'gate', 'editor'] as const;
export type Role = (typeof roles)[number];

export const admins = ['admin'] as const;
/** Those who see the whole company's operations. */
export const overseers = ['supervisor', 'admin'] as const;
/** Those who clock in and report. */
export const fieldStaff = ['guard', 'gate', ...overseers] as const;
export const patrollers = ['guard', ...overseers] as const;

export const hasRole = (member: { role: Role }, allowed: readonly Role[]): boolean =>
  allowed.includes(member.role);
