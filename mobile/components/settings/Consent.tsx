import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { ScrollPage } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/hooks/useText';
import { saveConsent } from '@/lib/services/consent';

type ConsentAnswers = Parameters<typeof saveConsent>[0];

interface Props {
  answers: ConsentAnswers;
  onChange(answers: ConsentAnswers): unknown;
}

export function ConsentCard({ answers, onChange }: Props) {
  const t = useText();
  return (
    <Card title={t('consent.title')}>
      <CheckboxRow
        label={t('consent.face')}
        hint={t('consent.faceHint')}
        isChecked={answers.faceConsent}
        onChange={(faceConsent) => onChange({ ...answers, faceConsent })}
      />
      <CheckboxRow
        label={t('consent.track')}
        hint={t('consent.trackHint')}
        isChecked={answers.trackConsent}
        onChange={(trackConsent) => onChange({ ...answers, trackConsent })}
      />
      <Text colour="muted">{t('consent.optional')}</Text>
    </Card>
  );
}

/** Asks for consent at first use, then renders `children` whatever the answers were. */
export function ConsentGate({ children }: { children: ReactNode }) {
  const t = useText();
  const [answers, setAnswers] = useState({ faceConsent: false, trackConsent: false });
  if (useMe().faceConsent !== null) return children;
  return (
    <ScrollPage>
      <ConsentCard answers={answers} onChange={setAnswers} />
      <Button kind="main" label={t('consent.save')} onPress={() => saveConsent(answers)} />
    </ScrollPage>
  );
}
