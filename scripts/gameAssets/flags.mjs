import sharp from 'sharp';
import {getCountryName} from './countryNames.mjs';
import {PICTURE_SIZE, addDistractors, require} from './pack.mjs';

/**
 * The members of the United Nations and Vatican City, without Afghanistan and Syria, whose flags are contested
 * or recently changed. Distractors share a region, which keeps TD apart from RO, and ID apart from MC.
 */
const COUNTRY_CODES_BY_REGION = {
  westernEurope: 'AD AT BE CH DE ES FR GB IE IT LI LU MC MT NL PT SM VA',
  northernEurope: 'DK EE FI IS LT LV NO SE',
  easternEurope: 'AL BA BG BY CY CZ GR HR HU MD ME MK PL RO RS RU SI SK UA',
  centralAsia: 'AM AZ GE KG KZ MN TJ TM UZ',
  middleEast: 'AE BH DZ EG IL IQ IR JO KW LB LY MA OM QA SA SD TN TR YE',
  southAndEastAsia: 'BD BT CN IN JP KP KR LK MV NP PK',
  southEastAsia: 'BN ID KH LA MM MY PH SG TH TL VN',
  oceania: 'AU FJ FM KI MH NR NZ PG PW SB TO TV VU WS',
  westAfrica: 'BF BJ CI CV GH GM GN GW LR ML MR NE NG SL SN TG',
  centralAfrica: 'AO CD CF CG CM GA GQ ST TD',
  eastAfrica: 'BI DJ ER ET KE RW SO SS TZ UG',
  indianOcean: 'KM MG MU SC',
  southernAfrica: 'BW LS MW MZ NA SZ ZA ZM ZW',
  northAmerica: 'BZ CA CR GT HN MX NI PA SV US',
  caribbean: 'AG BB BS CU DM DO GD HT JM KN LC TT VC',
  southAmerica: 'AR BO BR CL CO EC GY PE PY SR UY VE',
};

const renderFlag = countryCode =>
  sharp(
    require.resolve(`flag-icons/flags/4x3/${countryCode.toLowerCase()}.svg`),
  )
    .resize(PICTURE_SIZE)
    .webp({quality: 85, smartSubsample: true})
    .toBuffer();

export const buildFlagPack = () => ({
  prompt: 'Whose flag is this?',
  extension: 'webp',
  entries: Object.values(COUNTRY_CODES_BY_REGION).flatMap(countryCodes =>
    addDistractors(
      countryCodes.split(' ').map(countryCode => ({
        key: countryCode,
        answer: getCountryName(countryCode),
        renderFile: () => renderFlag(countryCode),
      })),
    ),
  ),
});
