import type { AccountTopic } from './api/account';
import type { ArchiveTopic } from './api/archive';
import type { ContractsTopic } from './api/contracts';
import type { DutyTopic } from './api/duty';
import type { EmergencyTopic } from './api/emergency';
import type { GateTopic } from './api/gate';
import type { MeetingsTopic } from './api/meetings';
import type { OfficeTopic } from './api/office';
import type { PatrolTopic } from './api/patrol';
import type { PublishingTopic } from './api/publishing';
import type { WorkforceTopic } from './api/workforce';

/** What a route reads or changes. A change refreshes every read of the same topic. */
export type Topic =
  | AccountTopic
  | ArchiveTopic
  | ContractsTopic
  | DutyTopic
  | EmergencyTopic
  | GateTopic
  | MeetingsTopic
  | OfficeTopic
  | PatrolTopic
  | PublishingTopic
  | WorkforceTopic;
