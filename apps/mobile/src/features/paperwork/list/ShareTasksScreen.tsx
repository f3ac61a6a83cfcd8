import { formatTaskList } from '@linden/shared';

import { AppButton, AppText, Page, Surface } from '@/components/ui';
import { useSharing } from '@/hooks';

import { TaskListLoader } from '../TaskListLoader';

function SharePage({ message }: { message: string }) {
  const { shareText } = useSharing();
  return (
    <Page
      title="Share the list"
      subtitle="These words will leave Linden, with any names and references. You choose who gets them."
      footer={
        <AppButton
          label="Share"
          icon="share-variant-outline"
          onPress={() => void shareText(message)}
        />
      }
    >
      <Surface>
        <AppText>{message}</AppText>
      </Surface>
    </Page>
  );
}

export function ShareTasksScreen() {
  return (
    <TaskListLoader>{(input) => <SharePage message={formatTaskList(input)} />}</TaskListLoader>
  );
}
