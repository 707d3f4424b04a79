import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import logo from '../../src/shared/ui/theme/logo.json';
import palette from '../../src/shared/ui/theme/palette.json';
import { runScript } from './runScript';

const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Madang/Images.xcassets';

const ANDROID_ICON_SIZES = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};
const IOS_ICON_SIZE = 1024;
const LAUNCH_LOGO_POINTS = 96;
const ROUNDED_CORNER_RADIUS = 26;
// Scales the mark into the circle that every adaptive icon mask leaves visible.
const ADAPTIVE_ICON_SCALE = 0.7;

async function writeOutput(relativePath: string, content: string | Buffer) {
  const outputPath = path.join(REPOSITORY_DIRECTORY, relativePath);
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, content);
}

function renderIcon(pixelSize: number, cornerRadius: number) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 ${logo.size} ${logo.size}">
    <rect width="100%" height="100%" rx="${cornerRadius}" fill="${palette.light.primary}"/>
    <path d="${logo.path}" fill="${palette.light.primaryForeground}"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png();
}

function createVectorDrawable(scale: number, sizeDp: number): string {
  const center = logo.size / 2;
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${logo.size}"
    android:viewportHeight="${logo.size}">
    <group android:pivotX="${center}" android:pivotY="${center}" android:scaleX="${scale}" android:scaleY="${scale}">
        <path android:fillColor="${palette.light.primaryForeground}" android:pathData="${logo.path}" />
    </group>
</vector>
`;
}

async function writeAndroidIcons() {
  for (const [density, pixelSize] of Object.entries(ANDROID_ICON_SIZES)) {
    const directory = `${ANDROID_RESOURCES}/mipmap-${density}`;
    await writeOutput(
      `${directory}/ic_launcher.png`,
      await renderIcon(pixelSize, ROUNDED_CORNER_RADIUS).toBuffer(),
    );
    await writeOutput(
      `${directory}/ic_launcher_round.png`,
      await renderIcon(pixelSize, logo.size / 2).toBuffer(),
    );
  }
  await writeOutput(
    `${ANDROID_RESOURCES}/drawable/ic_launcher_foreground.xml`,
    createVectorDrawable(ADAPTIVE_ICON_SCALE, 108),
  );
  await writeOutput(
    `${ANDROID_RESOURCES}/drawable/ic_notification.xml`,
    createVectorDrawable(1.5, 24),
  );
}

async function writeIosIcons() {
  // The App Store refuses an icon with an alpha channel.
  await writeOutput(
    `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
    await renderIcon(IOS_ICON_SIZE, 0).removeAlpha().toBuffer(),
  );
  for (const scale of [2, 3]) {
    await writeOutput(
      `${IOS_ASSETS}/LaunchLogo.imageset/logo@${scale}x.png`,
      await renderIcon(
        LAUNCH_LOGO_POINTS * scale,
        ROUNDED_CORNER_RADIUS,
      ).toBuffer(),
    );
  }
}

runScript(async () => {
  await writeAndroidIcons();
  await writeIosIcons();
});
