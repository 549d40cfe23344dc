import type { Post } from '@watchround/core/routes/posts';
import { distanceM, isInsideFence } from '@watchround/core/rules/geo';
import { between } from '@watchround/core/time';
import { StatusRow } from '@/components/ui/StatusRow';
import type { Fix } from '@/lib/appServices';
import { useFix } from '@/lib/hooks/useFix';
import { useFormats } from '@/lib/hooks/useFormats';
import { useNow } from '@/lib/hooks/useNow';
import { useText } from '@/lib/hooks/useText';
import { serverTime } from '@/lib/utils/clock';

/** The accuracy and age of `fix`, and whether it is inside the geofence of `post`. */
export function PositionRow({ fix, post }: { fix: Fix | null; post?: Post }) {
  const t = useText();
  const formats = useFormats();
  const now = useNow();
  if (!fix) return <StatusRow icon="location-searching" text={t('device.locating')} />;

  const detail = `±${formats.distance(fix.accuracyM)} · ${formats.age(between(serverTime(fix.takenAt), now))}`;
  if (!post) return <StatusRow icon="my-location" text={t('device.located')} detail={detail} />;
  const isInside = isInsideFence(post, fix);
  const text = t(isInside ? 'attendance.atPost' : 'attendance.awayFromPost', {
    post: post.name,
    distance: formats.distance(distanceM(post, fix)),
  });
  return (
    <StatusRow icon={isInside ? 'my-location' : 'wrong-location'} text={text} detail={detail} />
  );
}

/** Watches the position while a form is filled in, so that a fix is ready at submit. */
export function LivePositionRow() {
  return <PositionRow fix={useFix()} />;
}
