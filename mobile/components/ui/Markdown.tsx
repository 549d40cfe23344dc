import type { MarkedToken, Token, Tokens } from 'marked';
import { useMemo, type ReactNode } from 'react';
import { Linking, Text as InlineText, View } from 'react-native';
import { radius, semibold, space, themed } from '@/constants/theme';
import { useText } from '@/lib/hooks/useText';
import { announceFailure } from '@/lib/services/outcome';
import { isSafeLink, parseMarkdown } from '@/lib/utils/markdown';
import { Column, Row } from './Layout';
import { Text } from './Text';

// Tokens that are nested deeper are shown as their source text.
const MAX_DEPTH = 8;

interface TokenProps<Kind = MarkedToken> {
  token: Kind;
  depth: number;
}

const renderInlines = (tokens: Token[], depth = 0): ReactNode =>
  tokens.map((token, index) => (
    <Inline key={index} token={token as MarkedToken} depth={depth + 1} />
  ));

const renderBlocks = (tokens: Token[], depth = 0): ReactNode =>
  tokens.map((token, index) => (
    <Block key={index} token={token as MarkedToken} depth={depth + 1} />
  ));

function Inline({ token, depth }: TokenProps): ReactNode {
  const t = useText();
  const styles = useStyles();
  if (depth > MAX_DEPTH) return token.raw;
  switch (token.type) {
    case 'strong':
    case 'em':
    case 'del':
      return (
        <InlineText style={styles[token.type]}>{renderInlines(token.tokens, depth)}</InlineText>
      );
    case 'codespan':
      return <InlineText style={styles.codespan}>{token.text}</InlineText>;
    case 'link':
      if (!isSafeLink(token.href)) return token.raw;
      return (
        <InlineText
          role="link"
          style={styles.link}
          onPress={() => Linking.openURL(token.href).catch(announceFailure)}
        >
          {renderInlines(token.tokens, depth)}
        </InlineText>
      );
    case 'image':
      return t('publications.image', { description: token.text || token.href });
    case 'br':
      return '\n';
    case 'escape':
      return token.text;
    default:
      return token.raw;
  }
}

function ListBlock({ token, depth }: TokenProps<Tokens.List>) {
  const styles = useStyles();
  return (
    <Column gap="tight" role="list">
      {token.items.map((item, index) => (
        <Row key={index} role="listitem" style={styles.listItem}>
          <Text style={styles.marker}>
            {token.ordered ? `${Number(token.start) + index}.` : '•'}
          </Text>
          {item.task && <Text>{item.checked ? '☑' : '☐'}</Text>}
          <Column gap="tight" grow>
            {renderBlocks(item.tokens, depth)}
          </Column>
        </Row>
      ))}
    </Column>
  );
}

function TableBlock({ token }: { token: Tokens.Table }) {
  const styles = useStyles();
  return (
    <View role="table">
      {[token.header, ...token.rows].map((cells, rowIndex) => (
        <Row key={rowIndex} role="row" style={styles.tableRow}>
          {cells.map((cell, index) => (
            <Text
              key={index}
              role={cell.header ? 'columnheader' : 'cell'}
              variant={cell.header ? 'strong' : 'body'}
              grow
            >
              {renderInlines(cell.tokens)}
            </Text>
          ))}
        </Row>
      ))}
    </View>
  );
}

function Block({ token, depth }: TokenProps): ReactNode {
  const styles = useStyles();
  if (depth > MAX_DEPTH) return <Text>{token.raw}</Text>;
  switch (token.type) {
    case 'space':
    case 'def':
      return null;
    case 'heading':
      return (
        <Text role="heading" variant={token.depth <= 2 ? 'heading' : 'strong'}>
          {renderInlines(token.tokens)}
        </Text>
      );
    case 'paragraph':
    case 'text':
      return <Text selectable>{renderInlines(token.tokens ?? [token])}</Text>;
    case 'list':
      return <ListBlock token={token} depth={depth} />;
    case 'table':
      return <TableBlock token={token} />;
    case 'blockquote':
      return <Column style={styles.quote}>{renderBlocks(token.tokens, depth)}</Column>;
    case 'code':
      return (
        <Text selectable style={styles.code}>
          {token.text}
        </Text>
      );
    case 'hr':
      return <View style={styles.rule} />;
    default:
      return <Text selectable>{token.raw.trim()}</Text>;
  }
}

/** Renders Markdown as native text. HTML is shown as typed, and no image is loaded. */
export function Markdown({ source }: { source: string }) {
  const tokens = useMemo(() => parseMarkdown(source), [source]);
  return <Column>{renderBlocks(tokens)}</Column>;
}

const useStyles = themed((colours) => ({
  strong: semibold,
  em: { fontStyle: 'italic' },
  del: { textDecorationLine: 'line-through' },
  link: { textDecorationLine: 'underline' },
  codespan: { backgroundColor: colours.fill },
  code: { backgroundColor: colours.fill, borderRadius: radius.field, padding: space.gap },
  quote: { borderLeftWidth: 3, borderColor: colours.border, paddingLeft: space.gap },
  rule: { height: 1, backgroundColor: colours.divider },
  listItem: { alignItems: 'flex-start' },
  marker: { minWidth: space.page, flexShrink: 0 },
  tableRow: {
    alignItems: 'flex-start',
    borderBottomWidth: 1,
    borderColor: colours.divider,
    paddingVertical: space.small,
  },
}));
