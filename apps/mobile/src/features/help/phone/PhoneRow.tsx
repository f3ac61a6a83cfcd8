import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppButton, AppText, Column, Reveal, Row } from '@/components/ui';
import { radii, gaps, useAppTheme } from '@/theme';

import { OpeningHours } from './OpeningHours';
import { usePhoneActions } from './usePhoneActions';

interface PhoneRowProps {
  name: string;
  phone: string;
  hours?: string | undefined;
  /** Adds a button that opens the messaging app, with body ready to send. */
  textMessage?: { label: string; accessibilityLabel?: string; body?: string } | undefined;
  /** Scrolls the number and Call into view if they are not. */
  isRevealed?: boolean;
  onEdit?: (() => void) | undefined;
  leading?: ReactNode;
  children?: ReactNode;
}

export function PhoneRow({
  name,
  phone,
  hours,
  textMessage,
  isRevealed = false,
  onEdit,
  leading,
  children,
}: PhoneRowProps) {
  const { isLargeText } = useAppTheme();
  const { isCopyOffered, callNumber, textNumber, copyNumber } = usePhoneActions(phone);
  const Layout = isLargeText ? Column : Row;
  return (
    <Column gap={8} style={styles.row}>
      <Reveal isActive={isRevealed}>
        <Layout>
          {!isLargeText && leading}
          <View style={!isLargeText && styles.details}>
            <AppText variant="bodyStrong">{name}</AppText>
            <AppText variant="heading" color="primaryText" selectable>
              {phone}
            </AppText>
          </View>
          <AppButton
            label="Call"
            accessibilityLabel={`Call ${name}`}
            icon="phone"
            isRepeatable
            onPress={callNumber}
            style={styles.button}
          />
        </Layout>
      </Reveal>
      {hours !== undefined && <OpeningHours hours={hours} />}
      {textMessage && (
        <Layout gap={4}>
          <AppButton
            label={textMessage.label}
            accessibilityLabel={textMessage.accessibilityLabel ?? textMessage.label}
            icon="message-text-outline"
            variant="secondary"
            onPress={() => textNumber(textMessage.body)}
            style={[styles.button, styles.textButton]}
          />
          {onEdit && (
            <AppButton
              label="Edit"
              accessibilityLabel={`Edit ${name}`}
              variant="plain"
              onPress={onEdit}
            />
          )}
        </Layout>
      )}
      {isCopyOffered && (
        <AppButton
          label="Copy"
          accessibilityLabel={`Copy number for ${name}`}
          icon="content-copy"
          variant="secondary"
          onPress={copyNumber}
          style={styles.button}
        />
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { padding: gaps[16] },
  details: { flex: 1 },
  button: { borderRadius: radii.pill },
  textButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: gaps[8] },
});
