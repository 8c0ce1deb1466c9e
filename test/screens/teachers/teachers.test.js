// Teachers, through the real routes on each phone.
import { expectFigure, expectGone, expectText, fill, find, openApp, tap } from '../../phone/app.js';
import { databaseAfter } from '../../support/academy.js';
import { ASIF_ON_A_SHARE, aPayout, aTeacher } from '../../support/teachers.js';

async function openWithAsif(path, more = []) {
  await openApp({ database: await databaseAfter([...ASIF_ON_A_SHARE, ...more]), path });
}

test('a new teacher needs some pay, and a share that is free', async () => {
  await openWithAsif('/teachers');
  await tap('Add');
  await fill({ Name: 'Nadia' });
  await tap('A', 'checkbox');
  await tap('Save');
  await expectText('Enter a salary, or a share of a class.');
  await fill({ 'Share of A fees': '50' });
  await expectGone('Enter a salary, or a share of a class.');
  await tap('Save');
  await expectText('At most 40% is free in March 2027. The rest goes to Asif.');
  await fill({ 'Share of A fees': '40', 'Monthly salary': '5000' });
  await tap('Save');
  await expectFigure('To pay Rs 7,200');
  await tap(/^Nadia/);
  await expectFigure('Remaining Rs 5,400');
  await tap(/40% of Rs\s1,000 paid/);
  await expectText('Rs 1,000 paid of Rs 2,000');
});

test('Pay opens on what remains, and can be undone', async () => {
  await openWithAsif('/teachers/1');
  await tap('Pay');
  await tap('Save');
  await expectFigure('Remaining Rs 0');
  await tap('Undo');
  await expectFigure('Remaining Rs 1,800');
});

test('paying or correcting to more than remains asks first', async () => {
  await openWithAsif('/teachers/1');
  await tap('Pay');
  await fill({ Amount: '2000' });
  await tap('Save');
  await expectText('Asif will have been paid Rs 200 more than they have earned so far.');
  await tap('Cancel');
  await tap('Save');
  await tap('Pay in advance');
  await expectFigure('Paid in advance Rs 200');

  await tap('Paid out', 'tab');
  await tap(/^Today/);
  await fill({ Amount: '2500' });
  await tap('Save');
  await tap('Pay in advance');
  await expectFigure('Paid in advance Rs 700');
});

test('a teacher with payouts is marked left in place of being deleted, and can come back', async () => {
  await openWithAsif('/teachers/1', [aPayout('Asif', 1000)]);
  await tap('More actions');
  await tap('Delete teacher');
  await expectText('This teacher cannot be deleted');
  await tap('Mark left');
  await tap('Save');
  await expectText('No pay from April 2027');

  await tap('More actions');
  await tap('Restore');
  await fill({ 'Share of A fees': '70' });
  await tap('April', 'radio');
  await tap('Save');
  await expectText('From April 2027: 70% of A');
  await expectFigure('Remaining Rs 800');
});

test('a teacher who was never paid can be deleted', async () => {
  await openWithAsif('/teachers');
  await tap(/^Asif/);
  await tap('More actions');
  await tap('Delete teacher');
  await tap('Yes, delete');
  await expectText('No teachers yet');
});

test('a class’s page names its teachers, those on a salary too', async () => {
  await openWithAsif('/class/1', [aTeacher('Nadia', { salary: 5000, shares: { A: '' } })]);
  await find('Teacher: Asif');
  await tap('Teacher: Nadia');
  await expectFigure('Earned Rs 5,000');
});
