/** ISO 3166-1 alpha-2. */
// prettier-ignore
export type CountryCode =
  | 'AT' | 'AU' | 'CA' | 'CH' | 'DE' | 'FI' | 'FR' | 'GB' | 'HK' | 'IE'
  | 'IN' | 'JM' | 'NL' | 'NZ' | 'PH' | 'PT' | 'SE' | 'SG' | 'US' | 'ZA';

export interface Helpline {
  name: string;
  /** Digits, grouped with spaces for display. */
  phone: string;
  /** Whether `phone` also receives SMS. */
  acceptsText?: true;
  hours?: string;
  note?: string;
  /** The page on which `phone` was read, without a URL scheme. See docs/sources.md. */
  source: string;
}

export type SupportCategory = 'bereavement' | 'widows' | 'children' | 'suicideLoss';

export interface SupportService {
  category: SupportCategory;
  name: string;
  description: string;
  /** Set only when `source` is a page of the service itself. */
  phone?: string;
  hours?: string;
  /** A host name. */
  website?: string;
  source: string;
}

export interface Country {
  code: CountryCode;
  name: string;
  crisisLine: Helpline & { hours: string };
  emergency: Omit<Helpline, 'name'>;
  services: readonly SupportService[];
}
