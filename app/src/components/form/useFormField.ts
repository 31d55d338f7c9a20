import { useEffect } from 'react';
import {
  type Control,
  type ControllerRenderProps,
  type FieldValues,
  type Path,
  useController,
} from 'react-hook-form';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

const shownNamesByControl = new WeakMap<object, Set<string>>();

export function isFieldShown(control: object, name: string): boolean {
  return shownNamesByControl.get(control)?.has(name) ?? false;
}

/** Connects an input to a form. An error of a field that no input shows goes to `FormStatus`. */
export function useFormField<Values extends FieldValues>(
  control: Control<Values>,
  name: Path<Values>,
): ControllerRenderProps<Values> & { errorMessage: string | undefined } {
  const { field, fieldState } = useController({ control, name });
  useEffect(() => {
    const shownNames = shownNamesByControl.get(control) ?? new Set<string>();
    shownNamesByControl.set(control, shownNames.add(name));
    return () => void shownNames.delete(name);
  }, [control, name]);
  return { ...field, errorMessage: fieldState.error?.message ?? fieldState.error?.root?.message };
}
