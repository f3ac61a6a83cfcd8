import { StyleSheet } from 'react-native';

import { AppButton, AppText, Row } from '@/components/ui';
import { presentToast } from '@/hooks';
import { useServices } from '@/store';
import { gaps } from '@/theme';

/** Copies the address instead of opening it, because the app never goes online. */
export function WebsiteAddress({ website }: { website: string }) {
  const { clipboard } = useServices();

  function copyAddress() {
    clipboard.copyText(website);
    presentToast('Copied. Paste it into your web browser.');
  }

  return (
    <Row wraps style={styles.row}>
      <AppText color="primaryText" selectable style={styles.address}>
        {website}
      </AppText>
      <AppButton
        label="Copy"
        accessibilityLabel={`Copy ${website}`}
        icon="content-copy"
        variant="plain"
        onPress={copyAddress}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', rowGap: 0, marginBottom: -gaps[8] },
  address: { maxWidth: '100%' },
  button: { paddingHorizontal: 0 },
});
