import { visitorRoutes, type FaceMatch } from '@watchround/core/routes/visitors';
import { useEffect, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { StatusRow } from '@/components/ui/StatusRow';
import { useText } from '@/lib/hooks/useText';
import { useWrite } from '@/lib/hooks/useWrite';

interface Props {
  postId: string;
  photoId: string;
  onAccept(details: FaceMatch['details']): void;
}

/** Requests the match when it mounts, so mount it only with the visitor's consent. */
export function FaceMatchOffer({ postId, photoId, onAccept }: Props) {
  const t = useText();
  const matchFace = useWrite(visitorRoutes.matchFace);
  const [result, setResult] = useState<{ match: FaceMatch | null } | Error>();
  const [isDecided, setIsDecided] = useState(false);
  useEffect(
    () => void matchFace({ postId, photoId, hasFaceConsent: true }).then(setResult, setResult),
    [matchFace, postId, photoId],
  );

  if (isDecided) return null;
  if (result instanceof Error) return <StatusRow isError icon="error" text={result.message} />;
  if (!result?.match)
    return <StatusRow icon="face" text={t(result ? 'gate.match.none' : 'gate.match.pending')} />;
  const { source, details } = result.match;

  function acceptMatch(): void {
    onAccept(details);
    setIsDecided(true);
  }

  return (
    <>
      <StatusRow icon="face" text={t(`gate.match.${source}`, { name: details.name })} />
      <Row>
        <Button grow label={t('gate.match.dismiss')} onPress={() => setIsDecided(true)} />
        <Button grow kind="filled" label={t('gate.match.fill')} onPress={acceptMatch} />
      </Row>
    </>
  );
}
