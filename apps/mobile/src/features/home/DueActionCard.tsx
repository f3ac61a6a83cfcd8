import { addDays, formatRelativeDate, type Action, type LocalDate } from '@linden/shared';
import { useNavigation } from '@react-navigation/native';

import { OfferCard } from '@/components/cards';
import { presentSaveFailure, presentToast, useAsyncAction, useCommit } from '@/hooks';
import { useServices } from '@/store';

const UNDO_TOAST_ID = 'dueAction';

export function DueActionCard({ action, today }: { action: Action; today: LocalDate }) {
  const navigation = useNavigation();
  const { repository } = useServices();
  const commit = useCommit();
  const { id, text, status, dueDate, doneAt } = action;

  const updateAction = (fields: Partial<Action>) =>
    commit(async () => {
      // It can be edited or deleted while Undo is on offer.
      const storedAction = await repository.action.get(id);
      if (!storedAction) return [];
      const record = { ...storedAction, ...fields, updatedAt: new Date().toISOString() };
      return [{ operation: 'save', type: 'action', record }];
    });

  const updateWithUndo = useAsyncAction(async (fields: Partial<Action>, message: string) => {
    await updateAction(fields);
    presentToast(message, {
      id: UNDO_TOAST_ID,
      label: 'Undo',
      onPress: () => void updateAction({ status, dueDate, doneAt }).catch(presentSaveFailure),
    });
  });

  const completeAction = () =>
    updateWithUndo({ status: 'done', doneAt: new Date().toISOString() }, 'Marked as done.');
  const postponeAction = () => updateWithUndo({ dueDate: addDays(today, 1) }, 'Moved to tomorrow.');

  return (
    <OfferCard
      tintName="amber"
      caption={`Planned for ${formatRelativeDate(dueDate ?? today, today)}`}
      title={text}
      action={{ label: 'Done', onPress: completeAction }}
      otherActions={[
        {
          label: 'Make it smaller',
          onPress: () => navigation.navigate('SmallerAction', { actionId: id }),
        },
        { label: 'Later', onPress: postponeAction },
      ]}
    />
  );
}
