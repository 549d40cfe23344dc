import { overseers, roles, type Role } from '@watchround/core/roles';
import type { Topic } from '@watchround/core/topics';
import type { Bus, Envelope, Recipients } from './bus';

/**
 * Collects what a transaction has to tell open screens, and tells it after the commit.
 * Supervisors and admins hear of every changed topic; others only when they are involved.
 */
export class Announcer {
  private readonly topics = new Set<Topic>();
  private readonly memberIds = new Set<string>();
  private roles: readonly Role[] = overseers;
  private readonly events: Omit<Envelope, 'companyId'>[] = [];

  /** A route's own `changes` are added for it. Jobs and side effects name theirs here. */
  changed(...topics: Topic[]): void {
    for (const topic of topics) this.topics.add(topic);
  }

  involve(...memberIds: string[]): void {
    for (const id of memberIds) this.memberIds.add(id);
  }

  involveEveryone(): void {
    this.roles = roles;
  }

  send(to: Recipients, event: Envelope['event']): void {
    this.events.push({ to, event });
  }

  flush(bus: Bus, companyId: string): void {
    if (this.topics.size > 0) {
      const to = { roles: this.roles, memberIds: [...this.memberIds] };
      this.send(to, { type: 'changed', topics: [...this.topics] });
    }
    for (const event of this.events) bus.publish({ companyId, ...event });
  }
}
