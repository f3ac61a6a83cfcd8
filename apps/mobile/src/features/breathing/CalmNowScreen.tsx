import { Page } from '@/components/ui';

import { useCalmNow } from './useCalmNow';

/** Calm now as a route, for callers that cannot present its sheet, such as the icon's shortcut. */
export function CalmNowScreen() {
  const { content, startButton } = useCalmNow();
  return (
    <Page title="Calm now" footer={startButton}>
      {content}
    </Page>
  );
}
