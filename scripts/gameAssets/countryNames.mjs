import {require} from './pack.mjs';

const {territories} =
  require('cldr-localenames-full/main/en-GB/territories.json').main['en-GB']
    .localeDisplayNames;

/** CLDR's alternative forms, where they read better on an answer tile. */
const NAME_KEYS = {
  CD: 'CD-alt-variant',
  CG: 'CG-alt-variant',
  MM: 'MM-alt-short',
};

export const getCountryName = countryCode =>
  territories[NAME_KEYS[countryCode] ?? countryCode];
