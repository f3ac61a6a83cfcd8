import { convertFrom, type Conversions } from './convertFrom';

export const aboutYouConversions = {
  lossDetails: convertFrom('lossDetails', (details) => ({ ...details, circumstanceIds: [] })),
  importantDate: convertFrom('importantDate', (date) => ({ ...date, plan: null })),
} satisfies Conversions;
