import type { FormSchemas, FormValues } from '@linden/shared';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { ConfirmDialog } from '@/components/ui';
import {
  DELETE_FAILED_MESSAGE,
  presentToast,
  SAVE_FAILED_MESSAGE,
  useCloseScreen,
  useCommit,
} from '@/hooks';
import type { ChangeFactory } from '@/store';

import { createFormStore, type AfterSave, type ChangeBuilder, type FormConfig } from './formStore';
import { useAutosave } from './useAutosave';

const DISCARD_FAILED_MESSAGE = 'That could not be discarded. Please try again.';

interface ControlOptions<Schemas extends FormSchemas> {
  /** When false, Back keeps the draft without asking. */
  isGuarded?: boolean;
  onDiscarded?: (discardedValues: FormValues<Schemas>, savedValues: FormValues<Schemas>) => void;
}

/**
 * The part of useForm that does not render on each change: autosave, save, remove, discard and
 * the question on Back. config is read once.
 */
export function useFormControls<Schemas extends FormSchemas>(
  config: FormConfig<Schemas>,
  { isGuarded = true, onDiscarded }: ControlOptions<Schemas>
) {
  const navigation = useNavigation();
  const removeScreen = useCloseScreen();
  const commit = useCommit();
  const [store] = useState(() => createFormStore(config, commit));
  const { setValues, validate, autosave, finish } = store.getState();
  const isDirty = useStore(store, (state) => state.isDirty);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isPending = useRef(false);
  const isClosing = useRef(false);

  useAutosave(autosave, config.autosave.intervalMs);

  usePreventRemove(isGuarded && isDirty, ({ data }) => {
    if (isClosing.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setIsDialogOpen(true);
    }
  });

  function closeScreen() {
    if (isClosing.current) return;
    isClosing.current = true;
    removeScreen();
  }

  /** Ignores a second press while a write is pending, and reports a failure. Never rejects. */
  async function runWrite(write: () => Promise<boolean>, failureMessage: string) {
    if (isPending.current) return false;
    isPending.current = true;
    try {
      return await write();
    } catch {
      presentToast(failureMessage);
      return false;
    } finally {
      isPending.current = false;
    }
  }

  const save = (
    buildChanges: ChangeBuilder<Schemas>,
    { after = 'close', message }: { after?: AfterSave; message?: string | undefined } = {}
  ) =>
    runWrite(async () => {
      if (!(await store.getState().save(buildChanges, after))) return false;
      if (message !== undefined) presentToast(message);
      if (after === 'close') closeScreen();
      return true;
    }, SAVE_FAILED_MESSAGE);

  const remove = (createChanges: ChangeFactory) =>
    runWrite(async () => {
      await store.getState().remove(createChanges);
      closeScreen();
      return true;
    }, DELETE_FAILED_MESSAGE);

  const discard = () =>
    runWrite(async () => {
      const discardedValues = await store.getState().discard();
      if (discardedValues) onDiscarded?.(discardedValues, store.getState().savedValues);
      return true;
    }, DISCARD_FAILED_MESSAGE);

  const discardDialog = (
    <ConfirmDialog
      isOpen={isDialogOpen}
      title="Leave without saving?"
      message="You have changes that you have not saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => void discard().then((isDiscarded) => isDiscarded && closeScreen())}
      onClose={() => setIsDialogOpen(false)}
    />
  );

  return {
    store,
    isDirty,
    setValues,
    validate,
    save,
    remove,
    discard,
    /** Stores the draft now. Rejects when the write fails. */
    saveDraft: autosave,
    finish,
    /** Closes the screen without asking. */
    closeScreen,
    discardDialog,
  };
}

/** What a page with exits of its own, such as a lesson step, needs from the form inside it. */
export type EmbeddedForm = Pick<
  ReturnType<typeof useFormControls>,
  'isDirty' | 'saveDraft' | 'finish' | 'closeScreen'
> & { notices: ReactNode };
