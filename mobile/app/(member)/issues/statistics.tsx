import { overseers } from '@watchround/core/roles';
import { IssueStatisticsScreen } from '@/components/issues/IssueStatisticsScreen';
import { RoleGate } from '@/components/shell/RoleGate';

export default function IssueStatisticsRoute() {
  return (
    <RoleGate roles={overseers}>
      <IssueStatisticsScreen />
    </RoleGate>
  );
}
