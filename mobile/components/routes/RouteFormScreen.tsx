import type { Input } from '@watchround/core/route';
import {
  patrolRouteRoutes,
  routeDetails,
  type PatrolRoute,
} from '@watchround/core/routes/patrolRoutes';
import { router } from 'expo-router';
import { FormScreen } from '@/components/forms/FormScreen';
import { PostField } from '@/components/forms/PostField';
import { TextField } from '@/components/forms/TextField';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useDefaultPostId } from '@/lib/hooks/useDefaultPostId';
import { useRead } from '@/lib/hooks/useRead';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { goBack } from '@/lib/utils/navigation';
import { CheckpointsField } from './CheckpointsField';

export function RouteFormScreen({ route, postId }: { route?: PatrolRoute; postId?: string }) {
  const t = useText();
  const createRoute = useWrite(patrolRouteRoutes.create, 'common.saved');
  const updateRoute = useWrite(patrolRouteRoutes.update, 'common.saved');
  const defaultPostId = useDefaultPostId();
  const form = useSchemaForm(
    routeDetails,
    route ?? { name: '', postId: postId ?? defaultPostId, checkpoints: [] },
  );

  /** A new route opens, because its codes must be printed and its rounds scheduled next. */
  async function saveRoute(values: Input<typeof patrolRouteRoutes.create>): Promise<void> {
    if (route) await updateRoute({ ...values, routeId: route.id }).then(goBack);
    else router.replace(`/routes/${(await createRoute(values)).id}`);
  }

  return (
    <FormScreen title={t(route ? 'routes.edit' : 'routes.new')} form={form} onSubmit={saveRoute}>
      <TextField control={form.control} name="name" label={t('routes.nameQuestion')} />
      <PostField control={form.control} name="postId" label={t('posts.which')} />
      <CheckpointsField control={form.control} />
    </FormScreen>
  );
}

export function EditRouteScreen({ routeId }: { routeId: string }) {
  const t = useText();
  return (
    <QueryScreen title={t('routes.edit')} query={useRead(patrolRouteRoutes.get, { routeId })}>
      {(route) => <RouteFormScreen route={route} />}
    </QueryScreen>
  );
}
