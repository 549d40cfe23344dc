import type { AccountTopic } from './api/account';
import type { DutyTopic } from './api/duty';
import type { EmergencyTopic } from './api/emergency';
import type { MeetingsTopic } from './api/meetings';
import type { OfficeTopic } from './api/office';
import type { PatrolTopic } from './api/patrol';

/** What a route reads or changes. A change refreshes every read of the same topic. */
export type Topic =
  AccountTopic | DutyTopic | EmergencyTopic | MeetingsTopic | OfficeTopic | PatrolTopic;
