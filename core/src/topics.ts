/** What a route reads or changes. A change refreshes every read of the same topic. */
export type Topic =
  | 'attendance'
  | 'audit'
  | 'company'
  | 'credit'
  | 'duty'
  | 'faces'
  | 'inbox'
  | 'incidents'
  | 'invites'
  | 'media'
  | 'members'
  | 'posts'
  | 'routes'
  | 'runs'
  | 'shifts';
