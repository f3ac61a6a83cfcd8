import { convertFrom, type Conversions } from './convertFrom';

export const valueConversions = {
  action: convertFrom('action', (action) => ({ ...action, stepId: null })),
} satisfies Conversions;
