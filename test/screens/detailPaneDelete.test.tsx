import { Dimensions } from 'react-native';

import { saveTreatments } from '../support/appointments';
import { createTestRuntime } from '../support/createTestRuntime';
import { addTestMedication, setUpMedication } from '../support/medications';
import { pressControl, renderApp } from '../support/renderApp';

beforeEach(() => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 1180, height: 820, scale: 2, fontScale: 1 });
});

describe('a double tap on Delete in the detail pane of a tablet', () => {
  it('deletes one medication', async () => {
    const { runtime } = setUpMedication();
    addTestMedication(runtime, { name: 'Sevelamer' });
    await renderApp({ runtime, link: '/meds' });
    await pressControl('My meds', 'radio');
    await pressControl('Delete');
    await pressControl('Delete');
    expect(runtime.records.list('medication')).toMatchObject([{ name: 'Sevelamer' }]);
  });

  it('deletes one appointment', async () => {
    const runtime = createTestRuntime();
    saveTreatments(runtime);
    await renderApp({ runtime, link: '/appointments' });
    await pressControl('Delete this one');
    await pressControl('Delete this one');
    expect(runtime.records.list('appointment')).toHaveLength(3);
  });
});
