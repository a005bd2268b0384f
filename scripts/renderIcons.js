// Renders each SVG in assets/source to a PNG of the same name in assets.
const { chromium } = require('@playwright/test');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { findChromium } = require('./findChromium');

const ASSETS_DIRECTORY = path.join(__dirname, '..', 'assets');

const IMAGE_SIZES_PX = {
  icon: 1024,
  'adaptive-background': 432,
  'adaptive-foreground': 1024,
  'adaptive-monochrome': 1024,
  'notification-icon': 96,
  'splash-light': 640,
  'splash-dark': 640,
};

async function renderImage(page, imageName, sizePx) {
  const svg = readFileSync(path.join(ASSETS_DIRECTORY, 'source', `${imageName}.svg`), 'utf8');
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(`<body style="margin: 0">${svg}</body>`);
  await page.screenshot({
    path: path.join(ASSETS_DIRECTORY, `${imageName}.png`),
    omitBackground: true,
  });
}

async function renderIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const [imageName, sizePx] of Object.entries(IMAGE_SIZES_PX)) {
      await renderImage(page, imageName, sizePx);
    }
  } finally {
    await browser.close();
  }
}

renderIcons();
