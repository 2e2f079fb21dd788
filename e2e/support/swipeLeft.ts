import type {Locator} from '@playwright/test';

export async function swipeLeft(row: Locator) {
  const {mouse} = row.page();
  await row.hover();
  const {x, y, width, height} = (await row.boundingBox())!;
  await mouse.move(x + width - 20, y + height / 2);
  await mouse.down();
  await mouse.move(x + width / 3, y + height / 2, {steps: 10});
  await mouse.up();
}
