import { between, HOUR, MINUTE, SECOND } from '@watchround/core/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themed } from '@/constants/theme';
import { useNow } from '@/lib/hooks/useNow';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  caption: string;
  detail?: string;
}

/** The black card that leads a screen with one large value. */
export function HeroCard({ caption, detail, children }: Props & { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Text variant="label" colour="onBandMuted" centered style={styles.caption}>
        {caption}
      </Text>
      {children}
      {!!detail && (
        <Text variant="detail" colour="onBandMuted" centered>
          {detail}
        </Text>
      )}
    </View>
  );
}

export function formatElapsed(elapsedMs: number): string {
  const parts = [elapsedMs / HOUR, (elapsedMs % HOUR) / MINUTE, (elapsedMs % MINUTE) / SECOND];
  return parts.map((part) => String(Math.floor(part)).padStart(2, '0')).join(':');
}

export function TimerCard({
  startedAt,
  endedAt,
  ...props
}: Props & { startedAt: string; endedAt?: string | null }) {
  const styles = useStyles();
  const now = useNow();
  const elapsed = formatElapsed(Math.max(0, between(startedAt, endedAt ?? now)));
  return (
    <HeroCard {...props}>
      <Row gap="none" accessible role="timer" aria-label={elapsed}>
        {[...elapsed].map((character, index) => (
          <Text
            key={index}
            variant="timer"
            colour="onBand"
            centered
            allowFontScaling={false}
            style={character !== ':' && styles.digit}
          >
            {character}
          </Text>
        ))}
      </Row>
    </HeroCard>
  );
}

const useStyles = themed((colours) => ({
  card: {
    alignItems: 'center',
    padding: space.page,
    borderRadius: radius.hero,
    borderWidth: 1,
    borderColor: colours.bandFill,
    backgroundColor: colours.band,
  },
  caption: { textTransform: 'uppercase', letterSpacing: 0.5 },
  // Poppins has no tabular figures.
  digit: { width: 30 },
}));
