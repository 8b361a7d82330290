import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { useSchemaForm, type SchemaForm } from '../../../components/forms/useSchemaForm';
import { useRuntime } from '../../../contexts/runtime';
import { useMeasures } from '../../../contexts/useQuery';
import type { DialysisSession, SessionDraft } from '../../../domain/dialysis/session';
import { findUnusualValues, type UnusualValues } from '../../../domain/dialysis/unusualValues';
import type { DialysisKind } from '../../../domain/profile/profile';
import { getNow } from '../../../services/clock.service';
import { getDefaultKind, prepareSessionForm } from '../../../services/dialysis.service';
import { createSessionSchema, parseSessionForm, toFormValues, type SessionFormValues } from './sessionForm';

export type SessionFormControl = SchemaForm<SessionFormValues, SessionDraft>['control'];

interface SessionForm {
  form: SchemaForm<SessionFormValues, SessionDraft>;
  /** The valid values that the fields hold now. */
  draft: SessionDraft;
  copied: Partial<SessionDraft>;
  unusualValues: UnusualValues;
  /** Loads the last values of `kind` into every field that the patient has not changed. */
  changeKind(kind: DialysisKind): void;
}

export function useSessionForm(session: DialysisSession | undefined): SessionForm {
  const runtime = useRuntime();
  const weightMeasure = useMeasures().weight;
  const [{ initial, copied, lastSession }, setPrefill] = useState(() =>
    prepareSessionForm(runtime, session?.kind ?? getDefaultKind(runtime), session),
  );

  const context = { initial, weightMeasure, getLatestStart: () => getNow(runtime).toISOString() };
  const form = useSchemaForm(createSessionSchema(context), toFormValues(initial, weightMeasure));
  const values = useWatch({
    control: form.control,
    compute: (current: SessionFormValues) => ({ ...current }),
  });
  const { draft } = parseSessionForm(values, context);

  function changeKind(kind: DialysisKind): void {
    const prefill = prepareSessionForm(runtime, kind, session);
    setPrefill(prefill);
    form.reset(toFormValues(prefill.initial, weightMeasure), { keepDirtyValues: true, keepDirty: true });
  }

  return { form, draft, copied, unusualValues: findUnusualValues(draft, lastSession), changeKind };
}
