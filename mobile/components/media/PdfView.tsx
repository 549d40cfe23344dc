import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

export interface PdfViewProps {
  uri: string;
  onError(): void;
}

/** Fills its parent. */
export function PdfView({ uri, onError }: PdfViewProps) {
  return <Pdf source={{ uri }} trustAllCerts={false} onError={onError} style={styles.fill} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
