import type { CountryCode } from '../../countries';
import type { CountryNote } from '../types';
import { listAustraliaNotes } from './australia';
import { listCanadaNotes } from './canada';
import { listIndiaNotes } from './india';
import { listIrelandNotes } from './ireland';
import { listNewZealandNotes } from './newZealand';
import { listSouthAfricaNotes } from './southAfrica';
import { listUnitedKingdomNotes } from './unitedKingdom';
import { listUnitedStatesNotes } from './unitedStates';

/** Returns nothing without a country, and for a country that has only helplines. */
export function listCountryNotes(countryCode: CountryCode | undefined): CountryNote[] {
  const loaders: Partial<Record<CountryCode, () => CountryNote[]>> = {
    AU: listAustraliaNotes,
    CA: listCanadaNotes,
    GB: listUnitedKingdomNotes,
    IE: listIrelandNotes,
    IN: listIndiaNotes,
    NZ: listNewZealandNotes,
    US: listUnitedStatesNotes,
    ZA: listSouthAfricaNotes,
  };
  return (countryCode && loaders[countryCode]?.()) ?? [];
}
