import { Notice, Page } from '@/components/ui';

import { NumberedSteps } from './NumberedSteps';
import { listOpeningSteps } from './steps';

export function RestoreGuideScreen() {
  return (
    <Page title="Restore a backup" subtitle="Leave Linden for a moment, and open your backup file.">
      <NumberedSteps steps={listOpeningSteps()} />
      <Notice
        icon="cellphone"
        tintName="sky"
        message={
          'No file yet? In Linden on your old phone, go to Settings, then "Move to a new phone", then "Save a backup".'
        }
      />
    </Page>
  );
}
