import { convertFrom, type Conversions } from './convertFrom';

export const checkInConversions = {
  checkIn: convertFrom('checkIn', (checkIn) => ({ ...checkIn, localTime: null })),
} satisfies Conversions;
