import {
  areValuesEqual,
  buildDraftDelete,
  buildDraftSave,
  createRecordId,
  getDraftId,
  readDraftFields,
  UNKNOWN_SUBJECT,
  validateValues,
  type Draft,
  type DraftKey,
  type FormSchemas,
  type FormValues,
} from '@linden/shared';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui';
import {
  dismissToast,
  presentToast,
  useAccessMode,
  useAsyncAction,
  useCommit,
  useIsScreenVisible,
} from '@/hooks';

import { DraftButton, DraftNotice, DraftOffer, DRAFT_DISCARDED_MESSAGE } from './DraftNotice';
import type { AutosavePolicy } from './formStore';
import { useDraft } from './useDraft';
import { useFormControls } from './useFormControls';

const DRAFT_INTERVAL_MS = 1000;
// One line at the largest text size, so that the field still fits above the keyboard.
const DRAFT_FAILED_MESSAGE = 'Draft not kept.';
const DRAFT_FAILED_ADVICE =
  'This is not stored yet, and will be lost if Linden closes. Your phone may be full.';

/** All options are read once. To edit another subject, remount the form with a React key. */
interface FormOptions<Schemas extends FormSchemas> {
  draftKey: DraftKey;
  schemas: Schemas;
  /** The stored record's fields, or those of an empty form. */
  initialValues: FormValues<Schemas>;
  /** A text field that the restored-draft notice quotes, because it can be out of view. */
  quotedField?: keyof Schemas & string;
  /** When false, Back keeps the draft without asking. */
  isGuarded?: boolean;
}

function createDraftPolicy<Schemas extends FormSchemas>(
  draftKey: DraftKey,
  canWrite: boolean
): AutosavePolicy<FormValues<Schemas>> {
  return {
    intervalMs: DRAFT_INTERVAL_MS,
    areEqual: areValuesEqual,
    canStore: () => canWrite,
    buildChanges: (values, savedValues) => [
      areValuesEqual(values, savedValues)
        ? buildDraftDelete(draftKey)
        : buildDraftSave(draftKey, values),
    ],
  };
}

/** A form whose fields are kept as a draft until she saves or discards them. */
export function useForm<Schemas extends FormSchemas>({
  draftKey,
  schemas,
  initialValues,
  quotedField,
  isGuarded = true,
}: FormOptions<Schemas>) {
  const commit = useCommit();
  const readValues = (draft: Draft | undefined) => ({
    ...initialValues,
    ...readDraftFields(schemas, draft?.fields ?? {}),
  });
  const [restoredDraft, setRestoredDraft] = useState(useDraft(draftKey));
  const [restoredValues] = useState(() => readValues(restoredDraft));
  const offeredDraft = useDraft({ form: draftKey.form, subject: UNKNOWN_SUBJECT });
  const [newRecordId, setNewRecordId] = useState(createRecordId);
  const { store, discardDialog, ...controls } = useFormControls(
    {
      draftKey,
      schemas,
      values: restoredValues,
      cleanValues: initialValues,
      savedValues: initialValues,
      autosave: createDraftPolicy<Schemas>(draftKey, useAccessMode() !== 'restricted'),
    },
    { isGuarded }
  );
  const { isDirty, setValues } = controls;
  const values = useStore(store, (state) => state.values);
  const showsErrors = useStore(store, (state) => state.showsErrors);
  const errors = showsErrors ? validateValues(schemas, values).errors : null;
  if (restoredDraft && !isDirty) setRestoredDraft(undefined);

  // The input can displace the notice from view, so the start of a failure also shows a toast.
  const hasAutosaveFailed = useStore(store, (state) => state.hasAutosaveFailed);
  const showsDraftFailure = useIsScreenVisible() && hasAutosaveFailed && isDirty;
  useEffect(() => {
    if (showsDraftFailure) presentToast(DRAFT_FAILED_MESSAGE);
  }, [showsDraftFailure]);

  // Undo fills this form in, so it must not replace new input or outlive the form.
  const undoId = getDraftId(draftKey);
  useEffect(() => (isDirty ? undefined : () => dismissToast(undoId)), [isDirty, undoId]);

  async function discardDraft() {
    if (!(await controls.discard())) return;
    const onPress = () => setValues(values);
    presentToast(DRAFT_DISCARDED_MESSAGE, { id: undoId, label: 'Undo', onPress });
  }

  const acceptOffer = useAsyncAction(async (draft: Draft) => {
    setValues(readValues(draft));
    await controls.saveDraft();
    await commit([buildDraftDelete(draft)]);
  });

  const save: typeof controls.save = async (buildChanges, options) => {
    const isSaved = await controls.save(buildChanges, options);
    if (isSaved && options?.after === 'clear') setNewRecordId(createRecordId());
    return isSaved;
  };

  const getError = (name: keyof Schemas) => errors?.[name] ?? null;

  return {
    ...controls,
    values,
    save,
    getError,
    /** The value, onChangeText and error props of a TextField. */
    bindText: <Name extends keyof Schemas>(name: Name) => ({
      value: values[name],
      error: getError(name),
      onChangeText: (text: string) => setValues({ [name]: text } as Partial<typeof values>),
    }),
    /** Stays the same across retries, so that a retry cannot duplicate the record. */
    newRecordId,
    restoredDraft,
    /** The draft notices and the question on Back. Render them first in the page. */
    notices: (
      <>
        {showsDraftFailure && (
          <Notice
            icon="file-alert-outline"
            tintName="amber"
            message={DRAFT_FAILED_ADVICE}
            isAnnounced
          />
        )}
        {restoredDraft && (
          <DraftNotice
            localDate={restoredDraft.localDate}
            excerpt={restoredDraft.fields[quotedField ?? '']}
          >
            <DraftButton label="Throw it away" onPress={() => void discardDraft()} />
          </DraftNotice>
        )}
        {offeredDraft && !isDirty && (
          <DraftOffer
            draft={offeredDraft}
            localDate={offeredDraft.localDate}
            excerpt={offeredDraft.fields['text']}
            acceptLabel="Use it here"
            onAccept={() => acceptOffer(offeredDraft)}
          />
        )}
        {discardDialog}
      </>
    ),
  };
}
