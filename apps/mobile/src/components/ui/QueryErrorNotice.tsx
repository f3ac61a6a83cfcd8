import { AppButton } from './AppButton';
import { Notice } from './Notice';

export function QueryErrorNotice({ onRetry }: { onRetry: () => void }) {
  return (
    <Notice
      icon="information-outline"
      tintName="peach"
      isAnnounced
      message="This could not be opened just now. Nothing has been changed."
    >
      <AppButton label="Try again" onPress={onRetry} />
    </Notice>
  );
}
