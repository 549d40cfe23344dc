import { languages, type Language } from '@watchround/core/translate';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useText } from '@/lib/hooks/useText';

/** One download button per language, for a document whose recipient may read another than the user. */
export function PdfLanguageButtons({ onPress }: { onPress(language: Language): unknown }) {
  const t = useText();
  return (
    <Row wrap>
      {languages.map((language) => (
        <Button
          key={language}
          grow
          icon="picture-as-pdf"
          label={t(`patrolReports.pdf.${language}`)}
          onPress={() => onPress(language)}
        />
      ))}
    </Row>
  );
}
