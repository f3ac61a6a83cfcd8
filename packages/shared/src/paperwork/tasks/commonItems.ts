export const DEATH_CERTIFICATE = 'The death certificate, if you have it yet';
export const PARTNER_DETAILS = "{Partner}'s full name, date of birth and date of death";
export const OWN_ID = 'Your own ID';
export const PROOF_OF_RELATIONSHIP =
  'A marriage certificate, or letters that show you shared a home';
