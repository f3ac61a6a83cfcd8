import { Notice, Page } from '@/components/ui';

export function DeletedDatePage() {
  return (
    <Page>
      <Notice icon="information-outline" message="This date is no longer on your list." />
    </Page>
  );
}
