import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Glyph, type GlyphName } from '@/components/icons/Glyph';
import { useAnnouncement } from '@/hooks';
import { useAppTheme, type TintName } from '@/theme';

import { AppText } from './AppText';
import { Reveal } from './reveal/Reveal';
import { Row } from './Stack';
import { Surface } from './Surface';

interface NoticeProps {
  icon: GlyphName;
  message: string;
  tintName?: TintName;
  /** Set for a notice that appears in response to an action. It is spoken, and scrolled to. */
  isAnnounced?: boolean;
  /** Buttons, shown below the message. */
  children?: ReactNode;
}

export function Notice({
  icon,
  message,
  tintName = 'teal',
  isAnnounced = false,
  children,
}: NoticeProps) {
  const { tints, isLargeText } = useAppTheme();
  useAnnouncement(isAnnounced ? message : null);
  return (
    <Reveal isActive={isAnnounced} trigger={message}>
      <Surface tintName={tintName}>
        <Row style={styles.row}>
          {!isLargeText && <Glyph name={icon} color={tints[tintName].foreground} />}
          <AppText style={styles.message}>{message}</AppText>
        </Row>
        {children}
      </Surface>
    </Reveal>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' }, message: { flex: 1 } });
