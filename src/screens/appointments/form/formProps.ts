import type { SchemaForm } from '../../../components/forms/useSchemaForm';
import type { AppointmentFormOutput, AppointmentFormValues } from './appointmentForm';

/** The props of each part of the appointment form. */
export interface FormProps {
  form: SchemaForm<AppointmentFormValues, AppointmentFormOutput>;
}
