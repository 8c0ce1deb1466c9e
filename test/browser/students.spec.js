// The students list and photos in Chromium.
import { aClass, aStudent, databaseAfter, manyStudents } from '../support/academy.js';
import {
  control,
  countTaps,
  expect,
  expectFigure,
  openApp,
  swipe,
  tap,
  test,
} from './support/app.js';
import { typeInto } from './support/typing.js';

const ALI = [aClass(), aStudent('Ali Raza')];

for (const [language, towards, pay] of [
  ['en', -1, 'Payment'],
  ['ur', 1, 'وصولی'],
]) {
  test(`a swipe uncovers a row’s actions (${language})`, async ({ page }) => {
    await openApp(page, { database: await databaseAfter(ALI), path: '/students', language });
    await swipe(page, control(page, /^Ali Raza/), towards * 160);
    await tap(page, pay);
    await expect(control(page, 'Ali Raza', 'dialog')).toBeVisible();
  });
}

test('scrolling reaches the last of 150 students', async ({ page }) => {
  await openApp(page, {
    database: await databaseAfter([aClass(), ...manyStudents(150)]),
    path: '/students',
  });
  await control(page, /^Student 003/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(control(page, /^Student 150/)).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [50] });
});

test('a photo from the gallery is kept through a reload', async ({ page }) => {
  await openApp(page, { database: await databaseAfter(ALI), path: '/student/1' });
  await tap(page, 'Edit student');
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Gallery');
  await (await chooser).setFiles('assets/icon.png');
  await expect(page.locator('img').last()).toHaveJSProperty('naturalWidth', 320);
  await tap(page, 'Save');
  await expectFigure(page, 'Owes Rs 2,000');
  await page.reload();
  await expect(page.locator('img')).toHaveJSProperty('naturalWidth', 320);
});

test('a student is admitted into a class at a bargained fee in five taps', async ({ page }) => {
  await openApp(page, { database: await databaseAfter([...ALI, aClass('B', 2500)]) });
  const taps = await countTaps(page);
  await tap(page, 'Add student');
  await typeInto(page, 'Name', 'Sana Iqbal', { focused: true });
  await typeInto(page, 'Phone', '03000000002');
  await tap(page, 'B · Rs 2,500', 'checkbox');
  await expect(control(page, 'Monthly fee', 'textbox')).toHaveValue('2,500');
  await typeInto(page, 'Monthly fee', '2200');
  await tap(page, 'Save');
  await expect(control(page, 'March 2027 Rs 2,200 Pending')).toBeVisible();
  expect(await taps()).toBe(5);
});

for (const [language, father] of [
  ['ur', 'Muhammad Naveed Akhtar Abbasi Qureshi'],
  ['en', 'محمد نوید اختر عباسی قریشی صدیقی ہاشمی'],
]) {
  test(`a father’s name in the other script is cut at its end, not its start (${language})`, async ({
    page,
  }) => {
    const database = await databaseAfter([aClass(), aStudent('Ali', { father, roll: '13' })]);
    await openApp(page, { database, path: '/class/1', language });
    const text = control(page, /^Ali/).getByText(father).last();

    const inView = await text.evaluate((element, name) => {
      const line = element.closest('div').getBoundingClientRect();
      const node = [...element.childNodes].find(({ data }) => data?.includes(name));
      return [0, name.length - 1].map((letter) => {
        const range = new Range();
        range.setStart(node, node.data.indexOf(name) + letter);
        range.setEnd(node, range.startOffset + 1);
        const { left, right } = range.getBoundingClientRect();
        return left >= line.left - 1 && right <= line.right + 1;
      });
    }, father);
    expect(inView).toEqual([true, false]);
  });
}
