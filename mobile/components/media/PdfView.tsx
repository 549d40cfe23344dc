import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { LoadingIndicator } from '@/components/ui/QueryView';

export interface PdfViewProps {
  uri: string;
  onError(): void;
}

/** Fills its parent. */
export function PdfView({ uri, onError }: PdfViewProps) {
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      renderActivityIndicator={() => <LoadingIndicator />}
      onError={onError}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
