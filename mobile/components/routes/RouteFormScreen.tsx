import {
  patrolRouteRoutes,
  routeDetails,
  type PatrolRoute,
} from '@watchround/core/routes/patrolRoutes';
import { FormScreen } from '@/components/forms/FormScreen';
import { PostField } from '@/components/forms/PostField';
import { TextField } from '@/components/forms/TextField';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useRead } from '@/lib/hooks/useRead';
import { useSchemaForm } from '@/lib/hooks/useSchemaForm';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';
import { goBack } from '@/lib/utils/navigation';
import { CheckpointsField } from './CheckpointsField';

export function RouteFormScreen({ route }: { route?: PatrolRoute }) {
  const t = useText();
  const createRoute = useWrite(patrolRouteRoutes.create, 'common.saved');
  const updateRoute = useWrite(patrolRouteRoutes.update, 'common.saved');
  const form = useSchemaForm(routeDetails, route ?? { name: '', postId: '', checkpoints: [] });
  return (
    <FormScreen
      title={t(route ? 'routes.edit' : 'routes.new')}
      form={form}
      onSubmit={(values) =>
        (route ? updateRoute({ ...values, routeId: route.id }) : createRoute(values)).then(goBack)
      }
    >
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
