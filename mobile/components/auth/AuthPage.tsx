import { languages } from '@watchround/core/translate';
import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Logo } from '@/components/shell/Logo';
import { Chips } from '@/components/ui/Chips';
import { KeyboardSafeView } from '@/components/ui/Keyboard';
import { Column } from '@/components/ui/Layout';
import { ScrollPage } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { themed, widths } from '@/constants/theme';
import { useLanguage, useText } from '@/lib/hooks/useText';
import { saveSession } from '@/lib/stores/sessionStore';

export function AuthPage({ subtitle, children }: { subtitle: string; children: ReactNode }) {
  const t = useText();
  const styles = useStyles();
  return (
    <SafeAreaView role="main" style={styles.page}>
      <KeyboardSafeView>
        <ScrollPage>
          <Column gap="page" style={styles.column}>
            <Column gap="tight" centered padded>
              <Logo size={88} />
              <Text variant="statistic" role="heading">
                Watchround
              </Text>
              <Text colour="muted" centered>
                {subtitle}
              </Text>
            </Column>
            {children}
            <Column centered>
              <Chips
                label={t('settings.language')}
                value={useLanguage()}
                options={languages.map((value) => ({
                  value,
                  label: t(`settings.language.${value}`),
                }))}
                onChange={(language) => saveSession({ language })}
              />
            </Column>
          </Column>
        </ScrollPage>
      </KeyboardSafeView>
    </SafeAreaView>
  );
}

const useStyles = themed((colours) => ({
  page: { flex: 1, backgroundColor: colours.page },
  column: { width: '100%', maxWidth: widths.dialog, margin: 'auto' },
}));
