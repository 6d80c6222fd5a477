import { strToU8 } from 'fflate';
import { formatAmount } from '../../src/domain/money/amountFormat';
import type { Appliance } from '../../src/domain/records/appliance';

// These functions draw on a canvas, so they run only in the browser.

type Context = CanvasRenderingContext2D;

function drawJpeg(width: number, height: number, draw: (context: Context) => void): Uint8Array {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  draw(canvas.getContext('2d') as Context);
  const dataUrl = canvas.toDataURL('image/jpeg', 0.85);
  return strToU8(atob(dataUrl.slice(dataUrl.indexOf(',') + 1)), true);
}

/** Fills `[x, y, width, height]` with a color, or with a horizontal gradient of several. */
function fillBox(
  context: Context,
  box: [number, number, number, number],
  colors: string[],
  radius = 0,
) {
  const [x, , width] = box;
  const gradient = context.createLinearGradient(x, 0, x + width, 0);
  colors.forEach((color, index) =>
    gradient.addColorStop(index / Math.max(1, colors.length - 1), color),
  );
  context.fillStyle = gradient;
  context.beginPath();
  context.roundRect(...box, radius);
  context.fill();
}

function drawBarcode(context: Context, x: number, y: number, width: number): void {
  for (let offset = 0; offset < width; offset += 11) {
    fillBox(context, [x + offset, y, 2 + ((offset * offset) % 7), 80], ['#222']);
  }
}

function drawLines(context: Context, lines: string[], x: number, y: number, fontSize: number) {
  context.fillStyle = '#26262a';
  context.font = `${fontSize}px JetBrainsMono-Medium, monospace`;
  lines.forEach((line, index) => context.fillText(line, x, y + index * fontSize * 1.6));
}

export function drawReceipt(appliance: Appliance): Uint8Array {
  const { name, brand, model, retailer, purchaseDate, priceMinor, currency } = appliance;
  const price = formatAmount(priceMinor ?? 0, currency);
  const formatRow = (label: string, value: string) => label.padEnd(28 - value.length) + value;
  const divider = '-'.repeat(28);

  return drawJpeg(900, 1200, context => {
    fillBox(context, [0, 0, 900, 1200], ['#c2ac93', '#a88f74']);
    context.translate(450, 600);
    context.rotate(-0.05);
    fillBox(context, [-262, -478, 540, 980], ['#00000026']);
    fillBox(context, [-270, -490, 540, 980], ['#fffefb', '#f3f1ea']);
    drawLines(context, [`${retailer}`.toUpperCase()], -220, -370, 46);
    const lines = [
      `Store 0412  ${purchaseDate}`,
      divider,
      `${brand} ${name}`,
      formatRow(`${model}`, price),
      formatRow('Delivery', 'FREE'),
      formatRow('Haul away', 'FREE'),
      divider,
      formatRow('TOTAL', price),
      formatRow('Card', price),
      divider,
      'Keep this receipt as your',
      'proof of purchase.',
    ];
    drawLines(context, lines, -220, -290, 26);
    drawBarcode(context, -220, 300, 440);
  });
}

export function drawRatingLabel({ name, brand, model, serial }: Appliance): Uint8Array {
  return drawJpeg(1200, 900, context => {
    fillBox(context, [0, 0, 1200, 900], ['#5d6872', '#46505a']);
    fillBox(context, [190, 170, 820, 560], ['#dfe2e5', '#f7f8f9', '#d3d7db'], 24);
    drawLines(context, [`${brand} ${name}`.toUpperCase()], 250, 280, 56);
    const lines = [
      `MODEL   ${model}`,
      `SERIAL  ${serial}`,
      'RATING  115 V~ 60 Hz 2.7 A',
      'USE     Household only',
    ];
    drawLines(context, lines, 250, 370, 34);
    drawBarcode(context, 250, 590, 700);
  });
}

export function drawFridgePhoto(): Uint8Array {
  const steelColors = ['#aab1b8', '#e6e9ec', '#b9c0c6'];

  return drawJpeg(1000, 1000, context => {
    fillBox(context, [0, 0, 1000, 900], ['#efe7dc', '#ded2c3']);
    fillBox(context, [0, 900, 1000, 100], ['#b58f68', '#9c7853']);
    for (const x of [-20, 750]) {
      fillBox(context, [x, 110, 270, 250], ['#7f9a8f', '#738e83'], 8);
      fillBox(context, [x, 590, 270, 320], ['#7f9a8f', '#738e83'], 8);
      fillBox(context, [x, 566, 270, 26], ['#faf8f4'], 4);
      fillBox(context, [x + 90, 640, 90, 10], ['#d9bf86'], 5);
    }
    fillBox(context, [278, 108, 444, 816], ['#33373c'], 20);
    fillBox(context, [282, 112, 215, 530], steelColors, 16);
    fillBox(context, [503, 112, 215, 530], steelColors, 16);
    fillBox(context, [282, 650, 436, 256], steelColors, 16);
    fillBox(context, [322, 330, 110, 170], ['#2a2e33'], 10);
    fillBox(context, [338, 346, 78, 26], ['#8fc3e8'], 4);
    fillBox(context, [466, 230, 14, 340], ['#6f777f'], 7);
    fillBox(context, [520, 230, 14, 340], ['#6f777f'], 7);
    fillBox(context, [330, 690, 340, 14], ['#6f777f'], 7);
  });
}
