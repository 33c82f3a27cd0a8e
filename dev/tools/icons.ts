import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { runCommand } from '../../backend/runCommand';

const ICON = readFileSync('assets/icon.svg', 'utf8');
const ROUND_MASK = Buffer.from(
  '<svg viewBox="0 0 1024 1024"><rect width="1024" height="1024" rx="230"/></svg>',
);

const hiding = (group: string): string => ICON.replace(`id="${group}"`, 'display="none"');
const draw = (svg: string): ReturnType<typeof sharp> => sharp(Buffer.from(svg));

runCommand(async () => {
  await draw(ICON).removeAlpha().toFile('assets/icon.png');
  await draw(hiding('mark')).toFile('assets/icon-ground.png');
  // Android shows only the middle two thirds of an adaptive icon's layers.
  await draw(hiding('ground').replace('0 0 1024 1024', '-256 -256 1536 1536'))
    .resize(1024)
    .toFile('assets/icon-mark.png');
  await draw(ICON)
    .composite([{ input: ROUND_MASK, blend: 'dest-in' }])
    .toFile('assets/splash.png');
});
