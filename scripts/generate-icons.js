// Renders every PNG in app/assets from the SVG layers in app/assets/source.
import { readFileSync, writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';

const ASSETS_DIRECTORY = new URL('../app/assets/', import.meta.url);
const VIEW_BOX_SIZE = 1024;
const CORNER_RADIUS = 230;

// A launcher shows only the middle 72 dp of an adaptive icon's 108 dp, possibly as a circle.
const ADAPTIVE_SCALE = 0.62;

const ICON_LAYERS = ['background', 'foreground'];
const IMAGES = [
  { name: 'icon', size: 1024, layers: ICON_LAYERS },
  { name: 'android-icon-background', size: 432, layers: ['background'] },
  { name: 'android-icon-foreground', size: 432, layers: ['foreground'], scale: ADAPTIVE_SCALE },
  { name: 'android-icon-monochrome', size: 432, layers: ['monochrome'], scale: ADAPTIVE_SCALE },
  { name: 'notification-icon', size: 96, layers: ['monochrome'], scale: 1.385 },
  { name: 'splash-icon', size: 480, layers: ICON_LAYERS, cornerRadius: CORNER_RADIUS },
  { name: 'logo', size: 192, layers: ICON_LAYERS, cornerRadius: CORNER_RADIUS },
  { name: 'favicon', size: 48, layers: ICON_LAYERS, cornerRadius: CORNER_RADIUS },
];

function readLayer(layerName) {
  return readFileSync(new URL(`source/${layerName}.svg`, ASSETS_DIRECTORY), 'utf8');
}

function composeSvg({ layers, scale = 1, cornerRadius = 0 }) {
  const offset = (VIEW_BOX_SIZE * (1 - scale)) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}">
    <clipPath id="bounds"><rect width="100%" height="100%" rx="${cornerRadius}" /></clipPath>
    <g clip-path="url(#bounds)">
      <g transform="translate(${offset} ${offset}) scale(${scale})">
        ${layers.map(readLayer).join('')}
      </g>
    </g>
  </svg>`;
}

for (const image of IMAGES) {
  const renderer = new Resvg(composeSvg(image), {
    fitTo: { mode: 'width', value: image.size },
    font: { loadSystemFonts: false },
  });
  const png = renderer.render().asPng();
  writeFileSync(new URL(`${image.name}.png`, ASSETS_DIRECTORY), png);
  console.log(`${image.name}.png: ${image.size} px, ${png.length} bytes`);
}
