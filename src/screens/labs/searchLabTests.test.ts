import { createTestRuntime } from '../../../test/support/createTestRuntime';
import { listAvailableLabTests } from '../../services/labs/labTests.service';
import { searchLabTests } from './searchLabTests';

it.each([
  ['K', 'potassium'],
  ['phosphate', 'phosphate'],
  ['Hb', 'hemoglobin'],
  [' bun ', 'urea'],
  ['tsat', 'transferrinSaturation'],
])('finds "%s" as %s first', (query, id) => {
  expect(searchLabTests(listAvailableLabTests(createTestRuntime()), query)[0]?.id).toBe(id);
});
