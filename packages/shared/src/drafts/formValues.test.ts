import { fieldSchemas, getRecordSchema } from '../records';
import { readDraftFields, requireChoice, validateValues } from './formValues';

const SCHEMAS = {
  mood: requireChoice(getRecordSchema('checkIn').shape.mood, 'Choose one.'),
  phone: fieldSchemas.phone,
  dueDate: getRecordSchema('action').shape.dueDate,
};

describe('readDraftFields', () => {
  test('keeps unfinished input as it was typed', () => {
    const fields = { mood: null, phone: '(0', dueDate: null };

    expect(readDraftFields(SCHEMAS, fields)).toEqual(fields);
  });

  test('drops unknown fields and those that no control could have set', () => {
    const fields = { mood: 9, phone: 555, dueDate: 'soon', constructor: 'x' };

    expect(readDraftFields(SCHEMAS, fields)).toEqual({});
  });
});

describe('validateValues', () => {
  test('reports the message of each invalid field', () => {
    expect(validateValues(SCHEMAS, { mood: null, phone: '555', dueDate: null })).toEqual({
      validValues: null,
      errors: { mood: 'Choose one.', phone: null, dueDate: null },
    });
  });

  test('normalizes valid values', () => {
    const { validValues } = validateValues(SCHEMAS, { mood: 1, phone: '(555)', dueDate: null });

    expect(validValues).toEqual({ mood: 1, phone: '555', dueDate: null });
  });
});
