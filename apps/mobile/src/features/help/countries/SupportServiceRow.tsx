import type { SupportService } from '@linden/shared';
import { StyleSheet } from 'react-native';

import { AppText, Column } from '@/components/ui';
import { gaps } from '@/theme';

import { OpeningHours } from '../phone/OpeningHours';
import { PhoneRow } from '../phone/PhoneRow';

import { WebsiteAddress } from './WebsiteAddress';

const UNKNOWN_HOURS = 'We do not have its hours. Try a weekday, in the daytime.';

export function SupportServiceRow({ name, description, phone, hours, website }: SupportService) {
  if (phone !== undefined) {
    return (
      <PhoneRow name={name} phone={phone} hours={hours ?? UNKNOWN_HOURS}>
        <AppText>{description}</AppText>
        {website !== undefined && <WebsiteAddress website={website} />}
      </PhoneRow>
    );
  }
  return (
    <Column gap={8} style={styles.row}>
      <AppText variant="bodyStrong">{name}</AppText>
      {hours !== undefined && <OpeningHours hours={hours} />}
      <AppText>{description}</AppText>
      {website === undefined ? (
        <AppText color="textMuted">Search online for this name to find its number.</AppText>
      ) : (
        <WebsiteAddress website={website} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { padding: gaps[16] } });
