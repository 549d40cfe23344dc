import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import type { IconName } from '@/constants/states';
import { radius, space, themed, touch, widths } from '@/constants/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const icons: Record<string, IconName> = {
  success: 'check-circle',
  error: 'error',
  info: 'notifications',
};

function ToastCard({ type, text1, isVisible, onPress, hide }: ToastConfigParams<unknown>) {
  const styles = useStyles();
  const colour = type === 'error' ? 'danger' : 'text';
  if (!isVisible) return null;
  return (
    <Touchable
      role="alert"
      onPress={() => {
        hide();
        onPress();
      }}
      style={styles.toast}
    >
      <Row>
        <Icon name={icons[type] ?? 'info'} size="action" colour={colour} />
        <Text variant="strong" colour={colour}>
          {text1}
        </Text>
      </Row>
    </Touchable>
  );
}

const renderToast = (params: ToastConfigParams<unknown>) => <ToastCard {...params} />;
const config = { success: renderToast, error: renderToast, info: renderToast };

export function Toasts() {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + space.small} />;
}

const useStyles = themed((colours) => ({
  // The margins keep the header's outer buttons reachable.
  toast: {
    maxWidth: widths.dialog,
    marginHorizontal: touch.main + space.tight,
    justifyContent: 'center',
    padding: space.gap,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
}));
