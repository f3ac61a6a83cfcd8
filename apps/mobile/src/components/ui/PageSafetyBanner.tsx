import { useRoute } from '@react-navigation/native';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useAccessMode } from '@/hooks';
import { useTransientStore } from '@/store';

import { SafetyBanner } from './SafetyBanner';

interface PageSafetyBannerProps {
  /** True while a field of this page holds a phrase. The banner cannot be hidden meanwhile. */
  hasFlaggedField: boolean;
  isCompact: boolean;
  style: StyleProp<ViewStyle>;
}

/** Shows while she types a phrase, and on every later screen until she hides it. */
export function PageSafetyBanner({ hasFlaggedField, isCompact, style }: PageSafetyBannerProps) {
  const isRetained = useTransientStore((state) => state.isSafetyBannerVisible);
  const updateTransientState = useTransientStore((state) => state.update);
  const isHelpNow = useRoute().name === 'HelpNow';
  // Over the lock screen, it would tell whoever holds the phone what she wrote.
  const isRestricted = useAccessMode() === 'restricted';
  if (!hasFlaggedField && (!isRetained || isHelpNow || isRestricted)) return null;

  return (
    <View style={style}>
      <SafetyBanner
        isCompact={isCompact}
        onDismiss={
          hasFlaggedField ? undefined : () => updateTransientState({ isSafetyBannerVisible: false })
        }
      />
    </View>
  );
}
