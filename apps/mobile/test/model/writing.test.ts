import { toLocalDate } from '@linden/shared';
import { screen } from '@testing-library/react-native';
import fc from 'fast-check';

import { advanceTime, enterText, launchWithRecords } from '../appDriver';
import { buildRecord } from '../fixtures/records';
import { closeAndRelaunch, killAndRelaunch } from '../interruptions';
import { createWritingModel } from './writingModel';
import * as screens from './writingScreens';

const { CONTROLS, FIELD_LABELS, pressControls } = screens;

/** MODEL_SEEDS=2,3,4 walks other paths. */
const SEEDS = (process.env.MODEL_SEEDS ?? '1').split(',').map(Number);
const STEP_COUNT = 30;
const AUTOSAVE_MS = 5000;
const TOAST_MS = 10_000;
const DAY_MS = 86_400_000;
const VALUE_LABELS = ['Family', 'Nature'];

function createWalk(seed, initialServices) {
  const model = createWritingModel();
  const randomNumbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: STEP_COUNT * 20 });
  const pickItem = (items) => items[randomNumbers.pop() % items.length];
  const log = [];
  let services = initialServices;
  let backup;
  let wordCount = 0;

  /** Runs one of the named commands. A command that is false does not apply. */
  async function runRandomCommand(commands) {
    const [name, command] = pickItem(Object.entries(commands).filter(([, run]) => run));
    log.push(name);
    await command();
  }

  const pressAndApply = (controls, updateModel) => async () => {
    await pressControls(controls);
    updateModel?.();
  };

  function expectFieldText(form) {
    expect(screen.getByLabelText(FIELD_LABELS[form.type])).toHaveDisplayValue(form.text);
  }

  /** Each word is typed once, so one that turns up in another record cannot go unnoticed. */
  async function typeWord(form) {
    const word = `w${++wordCount}x`;
    form.text = pickItem([word, `${form.text} ${word}`.trim()]);
    log.push(`type "${form.text}"`);
    await enterText(FIELD_LABELS[form.type], form.text);
  }

  function listInterruptions(form, hasRestoredText) {
    const isJournal = form.type === 'journalEntry';
    return {
      keepEditing: pressAndApply(CONTROLS.keepEditing),
      visitHelp: pressAndApply(CONTROLS.visitHelp, () => model.autosave(form)),
      pause: () => advanceTime(AUTOSAVE_MS).then(() => model.autosave(form)),
      revert:
        hasRestoredText &&
        (async () => {
          await pressControls(isJournal ? CONTROLS.goBackToLastSave : CONTROLS.throwAway);
          await advanceTime(TOAST_MS);
          model.discard(form);
          form.text = form.savedText ?? '';
        }),
    };
  }

  function listExits(form, canDelete) {
    const saveControls = [
      ...(form.type === 'checkIn' ? CONTROLS.chooseMood : []),
      ...CONTROLS.save,
    ];
    return {
      save: pressAndApply(saveControls, () => model.save(form)),
      discard: pressAndApply(CONTROLS.discard, () => model.discard(form)),
      discardAndUndo:
        form.type === 'journalEntry' &&
        pressAndApply([...CONTROLS.discard, ...CONTROLS.undo], () => model.autosave(form)),
      delete: canDelete && pressAndApply(CONTROLS.delete, () => model.deleteRecord(form)),
      leave: form.isStep && pressAndApply(CONTROLS.leave, () => model.autosave(form)),
      complete: form.isStep && pressAndApply(CONTROLS.complete, () => model.completeStep(form)),
      async closeApp() {
        services = await closeAndRelaunch(services, Date.now() + pickItem([0, DAY_MS]));
        model.autosave(form);
      },
      async killApp() {
        services = await killAndRelaunch(services);
      },
    };
  }

  async function visitForm(target) {
    await screens.openForm(target);
    const form = model.openForm(target);
    const hasRestoredText = form.text !== (form.savedText ?? '');
    expectFieldText(form);
    await typeWord(form);
    await runRandomCommand(listInterruptions(form, hasRestoredText));
    expectFieldText(form);
    await typeWord(form);
    await runRandomCommand(listExits(form, target.record !== undefined));
  }

  function visitStoredRecord(type, predicate = () => true) {
    const records = model.listRecords().filter((record) => record.type === type);
    const hasUniqueText = ({ text }) => records.filter((other) => other.text === text).length === 1;
    const candidates = records.filter(hasUniqueText).filter(predicate);
    if (candidates.length === 0) return false;
    return () => visitForm({ type, record: pickItem(candidates) });
  }

  async function restoreBackup(isNewPhone) {
    if (isNewPhone) services = await screens.launchNewPhone();
    await screens.restoreBackup(services, backup.fileText);
    const requiredTexts = model.restoreBackup(backup.modelText, isNewPhone);

    // Which of two versions of an entry keeps its id is the merge's choice.
    const entries = await services.repository.journalEntry.list();
    const isLost = (text) => !entries.some((entry) => entry.text.includes(text));
    expect(requiredTexts.filter(isLost)).toEqual([]);
    expect(requiredTexts).toEqual(expect.arrayContaining(entries.map(({ text }) => text)));
    model.adoptEntries(entries);
  }

  async function saveBackup() {
    backup = { fileText: await screens.saveBackup(services), modelText: model.createBackup() };
  }

  async function expectStoredRecords() {
    const storedRecords = [];
    for (const type of Object.keys(FIELD_LABELS)) {
      for (const { id, text, note, valueId, localDate } of await services.repository[type].list()) {
        const owner = { action: valueId, checkIn: localDate }[type];
        storedRecords.push({ id, type, owner, text: text ?? note });
      }
    }
    const describeRecord = ({ type, owner, text }) => [type, owner, text].join(' ');
    const expectedRecords = model.listRecords();
    expect(storedRecords.map(describeRecord).sort()).toEqual(
      expectedRecords.map(describeRecord).sort()
    );
    for (const record of expectedRecords) {
      record.id ??= storedRecords.find(({ text }) => text === record.text).id;
    }
  }

  async function expectStoredDrafts() {
    const drafts = await services.repository.draft.list();
    const texts = drafts.flatMap(({ fields }) => fields.text ?? fields.note ?? []);
    expect(texts.sort()).toEqual(model.listDraftTexts().sort());
  }

  // Each walk stays with a few forms, so that it often returns to one that it has left.
  const visitsByArea = {
    journal: () => ({
      newEntry: () => visitForm({ type: 'journalEntry' }),
      journalStep: () => visitForm({ type: 'journalEntry', isStep: true }),
      storedEntry: visitStoredRecord('journalEntry'),
      interruptedEntry: visitStoredRecord('journalEntry', (record) => record.lastSave),
    }),
    forms: () => ({
      newFamilyAction: () => visitForm({ type: 'action', owner: 'Family' }),
      newNatureAction: () => visitForm({ type: 'action', owner: 'Nature' }),
      storedAction: visitStoredRecord('action'),
      newCheckIn: () => visitForm({ type: 'checkIn', owner: toLocalDate(new Date()) }),
    }),
  };

  async function runStep(area) {
    await runRandomCommand({
      ...visitsByArea[area](),
      backup: () =>
        runRandomCommand({
          moveToNewPhone: () => saveBackup().then(() => restoreBackup(true)),
          restoreEarlierBackup: backup && (() => restoreBackup(false)),
        }),
    });
    await screens.returnToTabs();
    await advanceTime(TOAST_MS);
    await expectStoredRecords();
    await expectStoredDrafts();
  }

  return { runStep, log };
}

test.each(SEEDS.flatMap((seed) => ['journal', 'forms'].map((area) => [area, seed])))(
  'no saved text is lost, and no draft reaches another record (%s, seed %i)',
  async (area, seed) => {
    const value = VALUE_LABELS.map((label) => buildRecord('value', { id: label, label }));
    const { runStep, log } = createWalk(seed, await launchWithRecords({ value }));
    try {
      for (let index = 0; index < STEP_COUNT; index++) await runStep(area);
    } catch (cause) {
      throw new Error(`Failed after: ${log.join(', ')}`, { cause });
    }
  },
  120_000
);
