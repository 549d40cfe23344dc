import type { Publication } from '@watchround/core/routes/publications';
import { ListCard, type SelectionProps } from '@/components/ui/ListCard';
import { StatePill } from '@/components/ui/Pill';
import { Caption } from '@/components/ui/Text';
import type { StateLook } from '@/constants/states';
import { useFormats } from '@/lib/hooks/useFormats';

const stateStyles: Record<Publication['state'], StateLook> = {
  draft: { text: 'publications.state.draft', icon: 'edit', tone: 'outline' },
  published: { text: 'publications.state.published', icon: 'public', tone: 'solid' },
  withdrawn: { text: 'publications.state.withdrawn', icon: 'unpublished', tone: 'quiet' },
};

export function PublicationStatePill({ state }: Pick<Publication, 'state'>) {
  return <StatePill state={stateStyles[state]} />;
}

export function Byline({
  publication: { publisherName, publishedAt },
}: {
  publication: Publication;
}) {
  const formats = useFormats();
  return (
    <Caption>
      {publishedAt ? `${publisherName} · ${formats.date(publishedAt)}` : publisherName}
    </Caption>
  );
}

export function PublicationCard({
  publication,
  labels,
  ...selection
}: SelectionProps & { publication: Publication; labels: string[] }) {
  const { title, state } = publication;
  return (
    <ListCard
      title={title}
      details={labels}
      accessory={state !== 'published' && <PublicationStatePill state={state} />}
      {...selection}
    >
      <Byline publication={publication} />
    </ListCard>
  );
}
