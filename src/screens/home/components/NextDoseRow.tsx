import type { ReactElement } from 'react';

import { Row } from '../../../components/Row';

export function NextDoseRow(): ReactElement {
  return <Row title="" />;
}
