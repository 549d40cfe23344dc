import { patrolReportRoutes } from '@watchround/core/routes/patrolReports';
import type { Post } from '@watchround/core/routes/posts';
import { useDutyDay } from '@/components/dispatch/useDutyDay';
import { PdfLanguageButtons } from '@/components/media/PdfLanguageButtons';
import { Card } from '@/components/ui/Card';
import { DayStepper } from '@/components/ui/DayStepper';
import { useText } from '@/lib/hooks/useText';
import { saveDownload } from '@/lib/services/downloads';

export function ClientReportCard({ post }: { post: Post }) {
  const t = useText();
  const [day, setDay] = useDutyDay();
  return (
    <Card title={t('patrolReports.clientReport')}>
      <DayStepper day={day} onChange={setDay} />
      <PdfLanguageButtons
        onPress={(language) =>
          saveDownload(
            patrolReportRoutes.exportClientReport,
            { postId: post.id, day, language },
            `${post.name} ${day}`,
          )
        }
      />
    </Card>
  );
}
