import { useAnnouncement } from '@/hooks';

import { AppText } from './AppText';

export function FieldError({ message }: { message: string | null }) {
  useAnnouncement(message);
  if (message === null) return null;
  return (
    <AppText variant="bodyStrong" color="errorText">
      {message}
    </AppText>
  );
}
