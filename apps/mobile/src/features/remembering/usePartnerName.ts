import { useRecords } from '@/hooks';

export function usePartnerName(): string | null {
  return useRecords('lossDetails')[0]?.partnerName ?? null;
}
