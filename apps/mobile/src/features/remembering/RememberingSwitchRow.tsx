import { SwitchRow } from '@/components/ui';
import { useAsyncAction, useSettings } from '@/hooks';

export function RememberingSwitchRow() {
  const [settings, updateSettings] = useSettings('rememberingSettings');
  const setIsShown = useAsyncAction((isShown: boolean) => updateSettings({ isShown }));
  return (
    <SwitchRow
      icon="flower-outline"
      tintName="rose"
      label="Show Remembering"
      description={
        settings.isShown
          ? 'A page for memories and letters'
          : 'Hidden. Your journal keeps every word, and this switch is in Settings.'
      }
      isOn={settings.isShown}
      onChange={setIsShown}
    />
  );
}
