/**
 * What the app should hold, written without any of its code.
 * A record is { id, type, owner, text, lastSave, draft }. owner is an action's value or a
 * check-in's day. A form is { type, owner, record, isStep }, with no record while it is new.
 */
export function createWritingModel() {
  let state = { records: [], newDrafts: {}, stepEntry: null, isStepComplete: false };

  const getDraftName = ({ type, owner }) => `${type} ${owner}`;
  const isJournal = ({ type }) => type === 'journalEntry';
  const findRecord = (id) => state.records.find((record) => record.id === id);

  function setDraft(form, text) {
    if (form.record) form.record.draft = text;
    else state.newDrafts[getDraftName(form)] = text;
  }

  function storeText(form, text, lastSave) {
    if (!form.record) {
      form.record = { type: form.type, owner: form.owner };
      state.records.push(form.record);
    }
    Object.assign(form.record, { text, lastSave });
    if (form.isStep) state.stepEntry = form.record;
  }

  function deleteRecord(form) {
    state.records = state.records.filter((record) => record !== form.record);
  }

  return {
    listRecords: () => state.records,

    listDraftTexts: () =>
      [
        ...Object.values(state.newDrafts),
        ...state.records.flatMap(({ draft, lastSave }) => [draft, lastSave]),
      ].filter(Boolean),

    /** Returns the form, with the text that it must show. */
    openForm(target) {
      const resumesEntry = target.isStep && state.stepEntry && !state.isStepComplete;
      const record = resumesEntry ? findRecord(state.stepEntry.id) : target.record;
      const draft = record ? record.draft : state.newDrafts[getDraftName(target)];
      const savedText = record?.lastSave ?? record?.text;
      return { ...target, record, savedText, text: draft ?? record?.text ?? '' };
    },

    autosave(form) {
      if (isJournal(form)) storeText(form, form.text, form.savedText);
      else setDraft(form, form.text);
    },

    save(form) {
      setDraft(form, undefined);
      storeText(form, form.text, undefined);
    },

    discard(form) {
      if (!isJournal(form)) setDraft(form, undefined);
      else if (form.savedText) storeText(form, form.savedText, undefined);
      else deleteRecord(form);
    },

    deleteRecord,

    completeStep(form) {
      storeText(form, form.text, undefined);
      state.isStepComplete = true;
    },

    /** An entry's last save stays on its phone. */
    createBackup() {
      const backup = JSON.parse(JSON.stringify(state));
      for (const record of backup.records) delete record.lastSave;
      return JSON.stringify(backup);
    },

    /** The phone's records and drafts are newer, so they stay. Returns the entry texts of both. */
    restoreBackup(backupText, isNewPhone) {
      const backup = JSON.parse(backupText);
      if (isNewPhone) state = backup;
      for (const record of backup.records) {
        if (findRecord(record.id)) findRecord(record.id).draft ??= record.draft;
        else state.records.push(record);
      }
      for (const [name, text] of Object.entries(backup.newDrafts)) state.newDrafts[name] ??= text;
      return [...state.records, ...backup.records].filter(isJournal).map(({ text }) => text);
    },

    adoptEntries(entries) {
      const isStored = (record) => entries.some(({ id }) => id === record.id);
      state.records = state.records.filter((record) => !isJournal(record) || isStored(record));
      for (const { id, text } of entries) {
        if (findRecord(id)) findRecord(id).text = text;
        else state.records.push({ id, type: 'journalEntry', text });
      }
    },
  };
}
