import type { Role } from '@watchround/core/roles';

export const toSampleEmail = (login: string): string => `${login}@example.test`;

/** `login` is the part of the e-mail address before the @. Guards take the posts in rotation. */
export const sampleStaff: { login: string; role: Role; name: string }[] = [
  { login: 'supervisor', role: 'supervisor', name: 'Mikael Berg' },
  { login: 'supervisor2', role: 'supervisor', name: 'Noora Salmi' },
  { login: 'gate', role: 'gate', name: 'Irina Volkova' },
  { login: 'editor', role: 'editor', name: 'Elias Nurmi' },
  { login: 'guard', role: 'guard', name: 'Aino Laine' },
  { login: 'guard2', role: 'guard', name: 'Yusuf Warsame' },
  { login: 'guard3', role: 'guard', name: '陈伟' },
  { login: 'guard4', role: 'guard', name: 'Oskari Mäkelä' },
  { login: 'guard5', role: 'guard', name: 'Maria-Fernanda Hämäläinen de Oliveira' },
  { login: 'guard6', role: 'guard', name: 'Tuan Pham' },
];
