import sharp from 'sharp';
import * as simpleIcons from 'simple-icons';
import {PICTURE_SIZE, addDistractors, buildSvg} from './pack.mjs';

/** No mark here spells its brand's name, or belongs to Apple or Google. Distractors share a sector. */
const SLUGS_BY_SECTOR = {
  social: 'instagram snapchat tiktok pinterest reddit bluesky threads tinder',
  messaging: 'whatsapp discord telegram messenger signal wechat viber',
  audio: 'spotify soundcloud shazam audible tidal deezer',
  gaming: 'playstation steam roblox ubisoft atari twitch',
  sport: 'nike adidas puma reebok underarmour strava peloton',
  cars: 'toyota audi tesla honda hyundai mazda mitsubishi renault chevrolet suzuki subaru opel citroen',
  luxuryCars: 'ferrari maserati bentley infiniti',
  food: 'mcdonalds starbucks tacobell deliveroo justeat doordash',
  airlines:
    'lufthansa qantas ryanair britishairways americanairlines turkishairlines singaporeairlines',
  travelApps: 'airbnb tripadvisor expedia duolingo',
  finance: 'mastercard paypal hsbc barclays chase deutschebank',
  software: 'dropbox github figma trello evernote asana',
  electronics: 'huawei motorola nvidia vodafone blackberry',
};
const NAMES_BY_SLUG = {
  blackberry: 'BlackBerry',
  infiniti: 'Infiniti',
  mastercard: 'Mastercard',
  mcdonalds: 'McDonald’s',
  nvidia: 'Nvidia',
  tidal: 'Tidal',
};
const ICON_VIEWBOX_SIZE = 24;
const LOGO_SIZE = 250;
const MAX_LUMA_ON_WHITE = 175;

const getLuma = hex => {
  const [red, green, blue] = Buffer.from(hex, 'hex');
  return 0.299 * red + 0.587 * green + 0.114 * blue;
};

const renderLogo = ({hex, path}) => {
  const left = (PICTURE_SIZE.width - LOGO_SIZE) / 2;
  const top = (PICTURE_SIZE.height - LOGO_SIZE) / 2;
  return sharp(
    buildSvg(
      getLuma(hex) > MAX_LUMA_ON_WHITE ? '#14203A' : '#FFFFFF',
      `<path transform="translate(${left} ${top}) scale(${LOGO_SIZE / ICON_VIEWBOX_SIZE})" fill="#${hex}" d="${path}"/>`,
    ),
  )
    .webp({lossless: true})
    .toBuffer();
};

const buildLogoEntry = slug => {
  const icon = Object.values(simpleIcons).find(other => other.slug === slug);
  if (!icon || icon.license) {
    throw new Error(
      `slug ${slug} is missing from simple-icons or has its own licence`,
    );
  }
  return {
    key: slug,
    answer: NAMES_BY_SLUG[slug] ?? icon.title,
    renderFile: () => renderLogo(icon),
  };
};

export const buildLogoPack = () => ({
  prompt: 'Whose logo is this?',
  extension: 'webp',
  entries: Object.values(SLUGS_BY_SECTOR).flatMap(slugs =>
    addDistractors(slugs.split(' ').map(buildLogoEntry)),
  ),
});
