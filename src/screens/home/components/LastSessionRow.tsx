import type { ReactElement } from 'react';

import { Row } from '../../../components/Row';

export function LastSessionRow(): ReactElement {
  return <Row title="" />;
}
