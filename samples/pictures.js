import sharp from 'sharp';
import { between, pick } from './chance.js';

const WIDTH = 720;
const HEIGHT = 900;

/** The sky's top and bottom, the sun, and the hue of the land. */
const LIGHTS = [
  ['#6d5bd0', '#ffb38a', '#fff1c9', 262],
  ['#1f6f9f', '#bfe8f2', '#ffffff', 195],
  ['#f08a7c', '#ffe3b3', '#fffaf0', 345],
  ['#141b4d', '#6b5ca5', '#f4f1ff', 240],
  ['#5fb4a2', '#f6f2c9', '#ffd66b', 150],
  ['#f2b04e', '#fdebd0', '#e8603c', 22],
  ['#b784d6', '#ffd9e8', '#ffffff', 290],
  ['#3c7bd4', '#ffe9c7', '#ffcf5c', 118],
];

const landColour = (hue, depth) => `hsl(${hue}, 38%, ${62 - depth * 12}%)`;

function ridge(random, baseline, steps, height, smooth) {
  const step = WIDTH / steps;
  const heightAt = () => baseline - random() * height;
  const points = Array.from({ length: steps }, (_, at) => {
    const [x, y] = [(at + 1) * step, heightAt()];
    return smooth ? `S ${x - step / 2} ${y} ${x} ${y}` : `L ${x} ${y}`;
  });
  return `M 0 ${HEIGHT} V ${heightAt()} ${points.join(' ')} V ${HEIGHT} Z`;
}

function skyline(random, baseline) {
  let path = `M 0 ${HEIGHT}`;
  for (let x = 0; x < WIDTH; x += between(random, 40, 90)) {
    path += ` H ${x} V ${baseline - random() * 190}`;
  }
  return `${path} H ${WIDTH} V ${HEIGHT} Z`;
}

const OUTLINES = [
  (random, baseline) => ridge(random, baseline, 3, 120, true),
  (random, baseline) => ridge(random, baseline, 6, 210, false),
  (random, baseline) => ridge(random, baseline + 30, 9, 36, true),
  skyline,
];

/** A JPEG of a made-up landscape: hills, peaks, waves or a city. */
export function drawPicture(random) {
  const [top, bottom, sun, hue] = pick(random, LIGHTS);
  const outline = pick(random, OUTLINES);
  const sunAt = `cx="${between(random, 140, 580)}" cy="${between(random, 190, 380)}"`;
  const radius = between(random, 50, 110);
  const layers = [0, 1, 2, 3].map(
    (depth) => `<path d="${outline(random, 560 + depth * 100)}" fill="${landColour(hue, depth)}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="0.7">
      <stop stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>
    <circle ${sunAt} r="${radius * 1.6}" fill="${sun}" opacity="0.2"/>
    <circle ${sunAt} r="${radius}" fill="${sun}"/>
    ${layers.join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}
