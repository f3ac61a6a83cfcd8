import type { NotEasedPartId } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';

import { AppButton } from '@/components/ui';

export function GuideButton({ partId }: { partId: NotEasedPartId }) {
  const navigation = useNavigation();
  return (
    <AppButton
      label="Hear how it works"
      icon="headphones"
      variant="secondary"
      onPress={() => navigation.navigate('NotEasedGuide', { partId })}
    />
  );
}
