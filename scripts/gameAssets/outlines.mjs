import {
  geoArea,
  geoAzimuthalEqualArea,
  geoCentroid,
  geoDistance,
  geoPath,
} from 'd3-geo';
import maxBy from 'lodash/maxBy.js';
import sharp from 'sharp';
import {feature} from 'topojson-client';
import {getCountryName} from './countryNames.mjs';
import {PICTURE_SIZE, addDistractors, buildSvg, require} from './pack.mjs';

/** Countries with a recognisable outline and no border dispute that would show at this scale. */
const COUNTRY_CODES_BY_REGION = {
  northernEurope: 'DK FI GB IE IS NO SE',
  southernEurope: 'FR GR IT PT',
  centralEurope: 'AT BE CH CZ DE HU PL RO',
  northAmerica: 'CA CU JM MX PA',
  southAmerica: 'BO BR CL PE PY',
  africa: 'BW MG MZ NA NG ZA',
  asiaPacific: 'AU LK MN NZ PG',
};
const MARGIN = 24;
const MIN_ISLAND_RANGE_RADIANS = (7 * Math.PI) / 180;

const world = require('world-atlas/countries-50m.json');
const countries = feature(world, world.objects.countries).features;

/** Distant islands and overseas territories would shrink the mainland to a dot. */
const removeDistantPolygons = geometry => {
  if (geometry.type === 'Polygon') {
    return geometry;
  }
  const polygons = geometry.coordinates.map(coordinates => ({
    type: 'Polygon',
    coordinates,
  }));
  const mainland = maxBy(polygons, geoArea);
  const center = geoCentroid(mainland);
  const range = Math.max(
    MIN_ISLAND_RANGE_RADIANS,
    ...mainland.coordinates[0].map(point => geoDistance(center, point)),
  );
  return {
    type: 'GeometryCollection',
    geometries: polygons.filter(
      polygon => geoDistance(center, geoCentroid(polygon)) <= range,
    ),
  };
};

const renderOutline = countryName => {
  const {geometry} = countries.find(
    ({properties}) => properties.name === countryName,
  );
  const shape = removeDistantPolygons(geometry);
  const [longitude, latitude] = geoCentroid(shape);
  const projection = geoAzimuthalEqualArea()
    .rotate([-longitude, -latitude])
    .fitExtent(
      [
        [MARGIN, MARGIN],
        [PICTURE_SIZE.width - MARGIN, PICTURE_SIZE.height - MARGIN],
      ],
      shape,
    );
  return sharp(
    buildSvg(
      '#D4EAFF',
      `<path d="${geoPath(projection)(shape)}" fill="#27178F"/>`,
    ),
  )
    .webp({quality: 85})
    .toBuffer();
};

export const buildOutlineEntries = () =>
  Object.values(COUNTRY_CODES_BY_REGION).flatMap(countryCodes =>
    addDistractors(
      countryCodes
        .split(' ')
        .map(getCountryName)
        .map(countryName => ({
          key: countryName,
          category: 'outlines',
          prompt: 'Which country has this shape?',
          answer: countryName,
          renderFile: () => renderOutline(countryName),
        })),
    ),
  );
