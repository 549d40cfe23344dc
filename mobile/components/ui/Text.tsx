import { Text as NativeText, type TextProps } from 'react-native';
import { type, usePalette, type Colour } from '@/constants/theme';

interface Props extends TextProps {
  variant?: keyof typeof type;
  colour?: Colour;
  centered?: boolean;
  /** Takes the remaining width of a row. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  colour = 'text',
  centered,
  grow,
  style,
  ...props
}: Props) {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        type[variant],
        // Without `minWidth`, a browser does not shrink text below its longest word.
        { color: palette[colour], flexShrink: 1, minWidth: 0 },
        centered && { textAlign: 'center', maxWidth: '100%' },
        grow && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}

/** Secondary text: times, hints and metadata. */
export function Caption(props: Props) {
  return <Text variant="detail" colour="muted" {...props} />;
}
