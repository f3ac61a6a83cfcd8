import { AppText, useIsPageCramped } from '@/components/ui';

/** A line pinned above a page's main button. It gives way to the keyboard on a small phone. */
export function FooterNote({ text }: { text: string | null }) {
  if (useIsPageCramped() || text === null) return null;
  return (
    <AppText color="textMuted" isCentered maxScale={1.2}>
      {text}
    </AppText>
  );
}
