import { Scene } from '@/components/illustrations';
import { Page } from '@/components/ui';
import { useHardDayNote } from '@/features/hardDayNote';
import { useAppTheme } from '@/theme';

import { useCalmNow } from './useCalmNow';

/** Calm now as a route, for callers that cannot present its sheet, such as the icon's shortcut. */
export function CalmNowScreen() {
  const hasHardDayNote = Boolean(useHardDayNote().data);
  const { content, startButton } = useCalmNow(hasHardDayNote);
  const { isLargeText } = useAppTheme();
  return (
    <Page title="Calm now" footer={startButton}>
      {!isLargeText && <Scene sceneId="welcome" />}
      {content}
    </Page>
  );
}
