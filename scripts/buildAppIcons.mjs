// Renders the launcher icons and splash logos in android/ and ios/ from src/assets/app-icon.svg.
import {mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import {PROJECT_DIRECTORY} from './expo/index.mjs';

const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Ourfold/Images.xcassets';
const SOURCE_SIZE = 1024;
const SPLASH_ICON_DP = 128;
const SCALE_BY_DENSITY = {xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const source = readFileSync(
  path.join(PROJECT_DIRECTORY, 'src/assets/app-icon.svg'),
  'utf8',
);
const [, background, logo] = source.match(/(<defs>.*?)(<g .*<\/g>)/s);
const roundedIcon = background.replace('rx="0"', 'rx="230"') + logo;
// Android tints a themed icon by its alpha, so the fold is translucent and the dots are holes.
const logoMask = logo
  .replace('#FF9C6B', 'white')
  .replace('#FFF4E8', 'gray')
  .replaceAll('#14203A', 'black');
const monochromeLogo = `<mask id="logo">${logoMask}</mask><rect width="${SOURCE_SIZE}" height="${SOURCE_SIZE}" mask="url(#logo)"/>`;

/** Draws `markup` at `iconDp` in the centre of a square of `canvasDp`. */
const renderImage = (markup, {iconDp, canvasDp = iconDp, scale}) => {
  const viewSize = (SOURCE_SIZE * canvasDp) / iconDp;
  const origin = (SOURCE_SIZE - viewSize) / 2;
  const sizePx = canvasDp * scale;
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${viewSize} ${viewSize}" width="${sizePx}" height="${sizePx}">${markup}</svg>`,
    ),
  );
};

const writeImage = (directory, name, image) => {
  const outputPath = path.join(PROJECT_DIRECTORY, directory, `${name}.png`);
  mkdirSync(path.dirname(outputPath), {recursive: true});
  return image.png({compressionLevel: 9}).toFile(outputPath);
};

const writeAndroidImages = async (density, scale) => {
  const adaptiveSize = {iconDp: 72, canvasDp: 108};
  const splashSize = {iconDp: SPLASH_ICON_DP, canvasDp: 288};
  for (const [resourceType, name, markup, size] of [
    ['mipmap', 'ic_launcher', roundedIcon, {iconDp: 44, canvasDp: 48}],
    ['mipmap', 'ic_launcher_background', background, {iconDp: 108}],
    ['mipmap', 'ic_launcher_foreground', logo, adaptiveSize],
    ['mipmap', 'ic_launcher_monochrome', monochromeLogo, adaptiveSize],
    ['drawable', 'bootsplash_logo', roundedIcon, splashSize],
    ['drawable-night', 'bootsplash_logo', logo, splashSize],
  ]) {
    await writeImage(
      `${ANDROID_DIRECTORY}/${resourceType}-${density}`,
      name,
      renderImage(markup, {...size, scale}),
    );
  }
};

const writeIosImages = async () => {
  // The App Store refuses an icon with an alpha channel.
  await writeImage(
    `${IOS_DIRECTORY}/AppIcon.appiconset`,
    'icon',
    renderImage(background + logo, {
      iconDp: SOURCE_SIZE,
      scale: 1,
    }).removeAlpha(),
  );
  for (const scale of [2, 3]) {
    const directory = `${IOS_DIRECTORY}/BootSplashLogo.imageset`;
    const size = {iconDp: SPLASH_ICON_DP, scale};
    await writeImage(
      directory,
      `light@${scale}x`,
      renderImage(roundedIcon, size),
    );
    await writeImage(directory, `dark@${scale}x`, renderImage(logo, size));
  }
};

for (const [density, scale] of Object.entries(SCALE_BY_DENSITY)) {
  await writeAndroidImages(density, scale);
}
await writeIosImages();
