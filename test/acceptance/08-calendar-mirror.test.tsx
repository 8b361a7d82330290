import { pressControl, renderApp, typeText } from '../support/renderApp';

it('removes the calendar event when a mirrored appointment is deleted', async () => {
  const { calendar } = (await renderApp({ link: '/appointments' })).ports;
  await pressControl('Add appointment');
  await typeText('Title', 'Kidney clinic');
  await pressControl('None', 'radio');
  await pressControl('Add to my calendar', 'switch');
  await pressControl('Save');
  expect([...calendar.events.values()]).toMatchObject([{ title: 'Kidney clinic' }]);

  await pressControl(/^Kidney clinic, /);
  await pressControl('Delete appointment');
  expect(calendar.events.size).toBe(0);
});
