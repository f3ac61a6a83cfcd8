import { createDraft } from '../drafts';
import { createContactDeleteChanges, createContactSaveChanges } from './planContacts';
import { getPlanItemDraftKey } from './safetyPlan';

const RUTH = { id: 'ruth', label: 'Ruth', phone: '555 0142' };
const BOB = { id: 'bob', label: 'Bob', phone: '555 0142' };

const buildItem = (text, phone) => ({ id: text, section: 'peopleToTell', text, phone });

function listDeletedIds(crisisContact, safetyPlanItem) {
  return createContactDeleteChanges({ crisisContact, safetyPlanItem }, 'ruth')
    .filter(({ type }) => type !== 'draft')
    .map(({ id }) => id);
}

function saveRuth(item, changes, crisisContact = [RUTH]) {
  const records = { crisisContact, safetyPlanItem: [item], draft: [] };
  return createContactSaveChanges(records, { ...RUTH, ...changes })[1]?.record;
}

describe('deleting a contact', () => {
  test('deletes items with her number, however it is spaced', () => {
    const items = [buildItem('Ruth, any hour', '5550142'), buildItem('The library', null)];

    expect(listDeletedIds([RUTH], items)).toEqual(['ruth', 'Ruth, any hour']);
  });

  test('keeps the item of another contact who shares the number', () => {
    const items = [buildItem('Ruth', '555 0142'), buildItem('Bob', '555 0142')];

    expect(listDeletedIds([RUTH, BOB], items)).toEqual(['ruth', 'Ruth']);
  });

  test('deletes an item with only her first name', () => {
    const items = [buildItem('Ruth, any hour', '555 0142')];
    expect(listDeletedIds([{ ...RUTH, label: 'Ruth Lee' }], items)).toEqual([
      'ruth',
      'Ruth, any hour',
    ]);
  });

  test('keeps an item that does not name the contact', () => {
    expect(listDeletedIds([RUTH], [buildItem('Ruthie has my key', '555 0142')])).toEqual(['ruth']);
  });

  test('keeps the item when a duplicate of the contact remains', () => {
    const contacts = [RUTH, { ...RUTH, id: 'duplicate' }];

    expect(listDeletedIds(contacts, [buildItem('Ruth', '555 0142')])).toEqual(['ruth']);
  });
});

describe('editing a contact', () => {
  const changes = { label: 'Ruth Lee', phone: '555 0199' };

  test('changes the name and number of her item', () => {
    expect(saveRuth(buildItem('Ruth', '555 0142'), changes)).toMatchObject({
      text: 'Ruth Lee',
      phone: '555 0199',
    });
  });

  test.each([
    ['another contact', BOB],
    ['a duplicate', { ...RUTH, id: 'duplicate' }],
  ])('changes an item that names her when %s shares the number', (_name, otherContact) => {
    const item = buildItem('Ruth, any hour', '555 0142');
    expect(saveRuth(item, changes, [RUTH, otherContact])).toMatchObject({ phone: '555 0199' });
  });

  test('does not change the item of a contact whose label contains her name', () => {
    const husband = { ...BOB, label: "Ruth's husband" };
    expect(
      saveRuth(buildItem(husband.label, '555 0142'), changes, [RUTH, husband])
    ).toBeUndefined();
  });

  test("changes the number in her item's draft", () => {
    const item = buildItem('Ruth', '555 0142');
    const draft = createDraft(
      getPlanItemDraftKey(item.id),
      { text: 'Ruth, any hour', phone: item.phone },
      new Date()
    );
    const records = { crisisContact: [RUTH], safetyPlanItem: [item], draft: [draft] };

    const { record } = createContactSaveChanges(records, { ...RUTH, ...changes }).at(-1);

    expect(record.fields).toEqual({ text: 'Ruth, any hour', phone: '555 0199' });
  });

  test('does not change a bundled crisis line with the same number', () => {
    const contacts = [{ ...RUTH, phone: '116123' }];
    expect(saveRuth(buildItem('Samaritans', '116 123'), changes, contacts)).toBeUndefined();
  });

  test('changes only the number of an item with custom text', () => {
    expect(saveRuth(buildItem('Ruth has a key', '555 0142'), changes)).toMatchObject({
      text: 'Ruth has a key',
      phone: '555 0199',
    });
  });
});
