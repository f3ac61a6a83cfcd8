import { Page } from '@/components/ui';

import { ReadingList } from './ReadingList';

export function ReadingsScreen() {
  return (
    <Page title="Practical readings" subtitle="Each is short. You can listen instead.">
      <ReadingList category="practical" />
    </Page>
  );
}
