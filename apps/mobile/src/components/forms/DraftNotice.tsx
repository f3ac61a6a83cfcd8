import {
  buildDraftDelete,
  formatRelativeDate,
  isBlank,
  type Draft,
  type LocalDate,
} from '@linden/shared';
import type { ReactNode } from 'react';

import { AppButton, AppText, Reveal, Row, Surface } from '@/components/ui';
import {
  DELETE_FAILED_MESSAGE,
  presentSaveFailure,
  presentToast,
  useAnnouncement,
  useAsyncAction,
  useCommit,
  useCurrentHour,
} from '@/hooks';
import { createStyleHook, gaps } from '@/theme';

export const DRAFT_DISCARDED_MESSAGE = 'Draft thrown away.';

/** Returns "earlier today", "yesterday" or a date such as "3 January". */
function useDraftDay(localDate: LocalDate): string {
  const { today } = useCurrentHour();
  return localDate === today ? 'earlier today' : formatRelativeDate(localDate, today);
}

interface DraftNoticeProps {
  /** Followed by the draft's day. */
  label?: string;
  localDate: LocalDate;
  /** Her words, for a field that can be out of view. */
  excerpt?: unknown;
  /** One or two DraftButtons. */
  children: ReactNode;
}

/** Says that unsaved work has come back, and from when. */
export function DraftNotice({
  label = 'Your unsaved draft from',
  localDate,
  excerpt,
  children,
}: DraftNoticeProps) {
  const styles = useStyles();
  const message = `${label} ${useDraftDay(localDate)}`;
  useAnnouncement(message);
  return (
    <Reveal>
      <Surface tintName="amber" style={styles.notice}>
        <AppText variant="bodyStrong" maxScale={1.3}>
          {message}
        </AppText>
        {typeof excerpt === 'string' && !isBlank(excerpt) && (
          <AppText numberOfLines={2} maxScale={1.3}>{`"${excerpt.trim()}"`}</AppText>
        )}
        <Row wraps gap={8}>
          {children}
        </Row>
      </Surface>
    </Reveal>
  );
}

export function DraftButton({ label, onPress }: { label: string; onPress: () => void }) {
  const styles = useStyles();
  return <AppButton label={label} variant="plain" style={styles.button} onPress={onPress} />;
}

interface DraftOfferProps extends Omit<DraftNoticeProps, 'children'> {
  draft: Draft;
  acceptLabel: string;
  onAccept: () => void;
}

/** Offers a draft that is not in the form. */
export function DraftOffer({ draft, acceptLabel, onAccept, ...noticeProps }: DraftOfferProps) {
  const commit = useCommit();

  const discardDraft = useAsyncAction(async () => {
    await commit([buildDraftDelete(draft)]);
    presentToast(DRAFT_DISCARDED_MESSAGE, {
      label: 'Undo',
      onPress: () => {
        commit([{ operation: 'save', type: 'draft', record: draft }]).catch(presentSaveFailure);
      },
    });
  }, DELETE_FAILED_MESSAGE);

  return (
    <DraftNotice {...noticeProps}>
      <DraftButton label={acceptLabel} onPress={onAccept} />
      <DraftButton label="Throw it away" onPress={discardDraft} />
    </DraftNotice>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  notice: { gap: gaps[8], padding: gaps[12] },
  button: {
    flexGrow: 1,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
}));
