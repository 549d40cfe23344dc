import { useLocalSearchParams } from 'expo-router';
import { TaskScreen } from '@/components/tasks/TaskScreen';

export default function TaskRoute() {
  return <TaskScreen {...useLocalSearchParams<{ taskId: string }>()} />;
}
