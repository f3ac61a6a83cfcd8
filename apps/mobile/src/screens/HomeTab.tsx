import { Page } from '@/components/ui';
import { CalmNowButton } from '@/features/breathing';
import { HomeCards } from '@/features/home';

/** The queries are in HomeCards, so that their results do not render the page's frame again. */
export function HomeTab() {
  return (
    <Page footer={<CalmNowButton />}>
      <HomeCards />
    </Page>
  );
}
