import type { ReactElement } from 'react';

import { Row } from '../../../components/Row';

export function NextAppointmentRow(): ReactElement {
  return <Row title="" />;
}
