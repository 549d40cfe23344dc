import {
  admins,
  fieldStaff,
  overseers,
  patrollers,
  roles,
  type Role,
} from '@watchround/core/roles';
import type { TextKey } from '@watchround/core/translate';
import type { IconName } from './states';

export interface Section {
  /** The first part of its address. Notifications that link under it count on its badge. */
  name: string;
  title: TextKey;
  icon: IconName;
  roles: readonly Role[];
}

interface Group {
  title: TextKey;
  sections: Section[];
}

const frontLineStaff = ['guard', 'gate'] as const;
const officeStaff = [...overseers, 'editor'] as const;

/** Home's tiles and the desk's side tabs, in order. */
const groups: Group[] = [
  {
    title: 'home.group.command',
    sections: [
      { name: 'dispatch', title: 'dispatch.title', icon: 'map', roles: overseers },
      { name: 'dashboard', title: 'dashboard.title', icon: 'dashboard', roles: overseers },
      { name: 'incidents', title: 'incidents.title', icon: 'report', roles: overseers },
      { name: 'emergencies', title: 'emergencies.title', icon: 'emergency', roles: overseers },
      { name: 'alarms', title: 'alarms.title', icon: 'notifications-active', roles: overseers },
      { name: 'attendance', title: 'attendance.title', icon: 'how-to-reg', roles: overseers },
      { name: 'rounds', title: 'rounds.title', icon: 'update', roles: overseers },
      { name: 'runs', title: 'patrol.runs', icon: 'fact-check', roles: overseers },
      { name: 'patrol-analysis', title: 'patrolReports.title', icon: 'insights', roles: overseers },
    ],
  },
  {
    title: 'home.group.mine',
    sections: [
      { name: 'tenders', title: 'tenders.title', icon: 'gavel', roles: ['editor'] },
      { name: 'culture', title: 'culture.title', icon: 'auto-stories', roles: ['editor'] },
      { name: 'duty', title: 'attendance.onDuty', icon: 'schedule', roles: fieldStaff },
      { name: 'patrol', title: 'patrol.title', icon: 'directions-walk', roles: patrollers },
      { name: 'gate', title: 'gate.title', icon: 'sensor-door', roles: ['gate'] },
      { name: 'report', title: 'incidents.report', icon: 'add-alert', roles: fieldStaff },
      { name: 'issues', title: 'issues.title', icon: 'forum', roles: frontLineStaff },
      { name: 'contracts', title: 'contracts.title', icon: 'draw', roles: frontLineStaff },
      { name: 'record', title: 'credit.myRecord', icon: 'workspace-premium', roles },
    ],
  },
  {
    title: 'home.group.office',
    sections: [
      { name: 'waiting', title: 'waiting.title', icon: 'pending-actions', roles },
      { name: 'tasks', title: 'tasks.title', icon: 'task-alt', roles },
      { name: 'requests', title: 'approvals.title', icon: 'approval', roles },
      { name: 'issues', title: 'issues.title', icon: 'forum', roles: officeStaff },
      { name: 'contracts', title: 'contracts.title', icon: 'draw', roles: officeStaff },
      { name: 'inspections', title: 'inspections.title', icon: 'checklist', roles: fieldStaff },
      { name: 'rewards', title: 'credit.title', icon: 'military-tech', roles: overseers },
      { name: 'evaluations', title: 'evaluations.title', icon: 'leaderboard', roles: overseers },
      { name: 'feedback', title: 'feedback.title', icon: 'rate-review', roles },
      { name: 'meetings', title: 'meetings.title', icon: 'video-camera-front', roles },
      { name: 'shifts', title: 'shifts.title', icon: 'calendar-month', roles: overseers },
    ],
  },
  {
    title: 'home.group.company',
    sections: [
      { name: 'people', title: 'people.title', icon: 'groups', roles: overseers },
      { name: 'posts', title: 'posts.title', icon: 'location-city', roles: overseers },
      { name: 'routes', title: 'routes.title', icon: 'route', roles: overseers },
      { name: 'gate', title: 'gate.title', icon: 'sensor-door', roles: overseers },
      { name: 'cards', title: 'cards.title', icon: 'badge', roles: overseers },
      { name: 'cameras', title: 'cameras.title', icon: 'videocam', roles: overseers },
      { name: 'documents', title: 'companyDocuments.title', icon: 'folder', roles: admins },
      { name: 'transients', title: 'transients.title', icon: 'luggage', roles: admins },
      { name: 'company', title: 'company.title', icon: 'business', roles: admins },
      { name: 'audit', title: 'audit.title', icon: 'policy', roles: admins },
    ],
  },
  {
    title: 'home.group.more',
    sections: [
      { name: 'incidents', title: 'incidents.title', icon: 'report', roles: frontLineStaff },
      { name: 'runs', title: 'patrol.runs', icon: 'fact-check', roles: ['guard'] },
      {
        name: 'emergencies',
        title: 'emergencies.title',
        icon: 'emergency',
        roles: frontLineStaff,
      },
      { name: 'plans', title: 'plans.title', icon: 'menu-book', roles: fieldStaff },
      { name: 'sos', title: 'sos.title', icon: 'sos', roles: fieldStaff },
      { name: 'scan', title: 'profiles.title', icon: 'qr-code-scanner', roles },
      { name: 'tenders', title: 'tenders.title', icon: 'gavel', roles: fieldStaff },
      { name: 'culture', title: 'culture.title', icon: 'auto-stories', roles: fieldStaff },
      { name: 'my-details', title: 'archive.myDetails', icon: 'contact-page', roles },
      { name: 'inbox', title: 'inbox.title', icon: 'notifications', roles },
      { name: 'settings', title: 'settings.title', icon: 'settings', roles },
    ],
  },
];

export const home: Section = { name: '', title: 'home.title', icon: 'home', roles };

export const groupsOf = (role: Role): Group[] =>
  groups
    .map((group) => ({
      ...group,
      sections: group.sections.filter((section) => section.roles.includes(role)),
    }))
    .filter((group) => group.sections.length > 0);

/** Returns the roles that may open screens under `name`: all roles if it is not a section. */
export function getSectionRoles(name: string): readonly Role[] {
  const sections = groups
    .flatMap((group) => group.sections)
    .filter((section) => section.name === name);
  return sections.length > 0 ? sections.flatMap((section) => section.roles) : roles;
}

/** Each needs a screen in `app/(member)/(tabs)`. */
const tabNames: Record<Role, string[]> = {
  guard: ['duty', 'patrol', 'incidents', 'inbox'],
  gate: ['duty', 'gate', 'incidents', 'inbox'],
  supervisor: ['dispatch', 'incidents', 'inbox'],
  admin: ['dispatch', 'incidents', 'inbox'],
  editor: ['inbox'],
};

export function tabsOf(role: Role): Section[] {
  const all = groupsOf(role).flatMap((group) => group.sections);
  return [home, ...all.filter((section) => tabNames[role].includes(section.name))];
}
