import { parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js/min';
import { visibleText } from './visibleText';

function parse(typed: string): PhoneNumber | undefined {
  return parsePhoneNumberFromString(visibleText(typed), { defaultCountry: 'TR', extract: false });
}

/** "0 (532) 000 00 00" and its other spellings as +905320000000; undefined if it is no Turkish number. */
export function normalisePhone(typed: string): string | undefined {
  const phone = parse(typed);
  return phone?.countryCallingCode === '90' && phone.isValid() ? phone.number : undefined;
}

export function displayPhone(stored: string): string {
  // The library has no pattern for nationwide 444 numbers.
  return (
    parse(stored)
      ?.formatNational()
      .replace(/^(444)(\d)(\d{3})$/, '$1 $2 $3') ?? stored
  );
}
