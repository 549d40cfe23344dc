import type { PublicationContent, TargetState } from '@watchround/core/routes/publications';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Layout';
import { Markdown } from '@/components/ui/Markdown';
import { Pill } from '@/components/ui/Pill';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCloseDetail } from '@/components/ui/useCloseDetail';
import { RequestFailure } from '@/lib/api/failure';
import type { ReadResult } from '@/lib/hooks/useRead';
import { useText } from '@/lib/hooks/useText';
import { Byline, PublicationStatePill } from './PublicationCard';

interface EditorActionsProps {
  editPath: string;
  onSetState(state: TargetState): Promise<unknown>;
}

function EditorActions({
  isPublished,
  editPath,
  onSetState,
}: EditorActionsProps & { isPublished: boolean }) {
  const t = useText();
  const targetState = isPublished ? 'withdrawn' : 'published';
  const label = t(`publications.setState.${targetState}`);

  return (
    <Row>
      <Button grow icon="edit" label={t('common.edit')} onPress={() => router.push(editPath)} />
      <ConfirmButton
        grow
        kind="filled"
        icon={isPublished ? 'unpublished' : 'publish'}
        label={label}
        question={{ text: t(`publications.setStateText.${targetState}`) }}
        onConfirm={() => onSetState(targetState)}
      />
    </Row>
  );
}

interface Props extends EditorActionsProps {
  title: string;
  query: ReadResult<PublicationContent>;
  labels: string[];
  onDelete(): Promise<unknown>;
  /** Shown below the body. */
  children?: ReactNode;
}

/** The reader of a tender or an article. */
export function PublicationScreen({ title, query, labels, onDelete, children, ...actions }: Props) {
  const t = useText();
  const closeDetail = useCloseDetail();
  if (query.error instanceof RequestFailure && query.error.status === 404)
    return (
      <Screen title={title}>
        <EmptyState icon="unpublished" title={t('publications.unavailable')} />
      </Screen>
    );
  return (
    <Screen
      title={title}
      footer={
        query.data?.canEdit && (
          <EditorActions isPublished={query.data.state === 'published'} {...actions} />
        )
      }
    >
      <QueryView query={query}>
        {(publication) => (
          <>
            <Card>
              <Row wrap>
                {labels.map((label, index) => (
                  <Pill key={index} label={label} />
                ))}
                {publication.canEdit && <PublicationStatePill state={publication.state} />}
              </Row>
              <Text variant="title" role="heading">
                {publication.title}
              </Text>
              <Byline publication={publication} />
              {!!publication.body && <Markdown source={publication.body} />}
            </Card>
            {children}
            {publication.canEdit && publication.state !== 'published' && (
              <ConfirmButton
                icon="delete"
                label={t('publications.delete')}
                question={{ title: publication.title, text: t('publications.deleteText') }}
                onConfirm={() => onDelete().then(closeDetail)}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
