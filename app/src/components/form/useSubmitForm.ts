import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useRef, useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';

import { useServices } from '../../hooks/useServices';
import type { Failure, Outcome } from '../../services/callables';
import { useToast } from '../OverlayProvider';

export interface SubmitFormOptions<Values extends FieldValues, Result> {
  schema: AnyObjectSchema;
  defaultValues: DefaultValues<Values>;
  /** Receives the values as the schema casts them. Null means that the user cancelled. */
  onSubmit: (values: Values) => Promise<Outcome<Result> | null>;
  onSuccess?: (result: Result, values: Values) => void;
  successMessage?: string;
}

export interface SubmitForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submit: () => void;
  /** The last submission's failure, unless it is shown beside a field. */
  failure: Failure | null;
  /** Read at the moment of leaving, because `onSuccess` leaves before the form renders again. */
  hasUnsavedChanges: () => boolean;
}

/** A form can open on a cached read, so it follows `defaultValues` until it is edited or sent. */
function useLatestDefaults<Values extends FieldValues>(
  { formState, getValues, reset }: UseFormReturn<Values>,
  defaultValues: DefaultValues<Values>,
): void {
  const wasSent = formState.isSubmitting || formState.submitCount > 0;
  const defaultsJson = JSON.stringify(defaultValues);
  const appliedJson = useRef(defaultsJson);
  useEffect(() => {
    if (defaultsJson === appliedJson.current) return;
    if (wasSent || JSON.stringify(getValues()) !== appliedJson.current) return;
    appliedJson.current = defaultsJson;
    reset(defaultValues);
  }, [defaultsJson, defaultValues, wasSent, getValues, reset]);
}

/** A form that keeps its values after a failure and shows a refusal beside its field. */
export function useSubmitForm<Values extends FieldValues, Result = unknown>({
  schema,
  defaultValues,
  onSubmit,
  onSuccess,
  successMessage,
}: SubmitFormOptions<Values, Result>): SubmitForm<Values> {
  const { playHaptic } = useServices();
  const showToast = useToast();
  const resolver = yupResolver(schema) as Resolver<Values>;
  const form = useForm<Values>({ resolver, defaultValues, mode: 'onTouched' });
  const [failure, setFailure] = useState<Failure | null>(null);
  const savedValuesJson = useRef<string | null>(null);
  const isInFlight = useRef(false);
  const { isDirty } = form.formState;
  useLatestDefaults(form, defaultValues);

  async function submitValues(values: Values): Promise<void> {
    const outcome = await onSubmit(values);
    if (outcome === null) return;
    if (outcome.isOk) {
      savedValuesJson.current = JSON.stringify(form.getValues());
      form.reset(form.getValues());
      if (successMessage) showToast(successMessage);
      onSuccess?.(outcome.result, values);
      return;
    }
    playHaptic('error');
    const fieldName = outcome.failure.kind === 'refused' && outcome.failure.fieldName;
    if (!fieldName) return setFailure(outcome.failure);
    const error = { type: 'server', message: outcome.failure.message };
    form.setError(fieldName as Path<Values>, error, { shouldFocus: true });
  }

  async function submit(): Promise<void> {
    if (isInFlight.current) return;
    isInFlight.current = true;
    setFailure(null);
    try {
      await form.handleSubmit(submitValues, () => playHaptic('error'))();
    } finally {
      isInFlight.current = false;
    }
  }

  return {
    ...form,
    failure,
    submit: () => void submit(),
    hasUnsavedChanges: () =>
      isDirty && savedValuesJson.current !== JSON.stringify(form.getValues()),
  };
}
