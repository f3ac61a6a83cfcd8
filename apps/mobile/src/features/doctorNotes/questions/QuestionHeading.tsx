import { AppText } from '@/components/ui';
import { useAnnouncement } from '@/hooks';

/** Announced on mount, because a page change opens no new screen. */
export function QuestionHeading({ text }: { text: string }) {
  useAnnouncement(text);
  return (
    <AppText variant="title" role="heading" maxScale={1.25}>
      {text}
    </AppText>
  );
}
