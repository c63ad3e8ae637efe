import { zodResolver } from "@hookform/resolvers/zod";
import type { AccountFieldProblem } from "@rafta/core/accounts";
import {
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Path,
  type Resolver,
} from "react-hook-form";
import { Keyboard } from "react-native";
import type { ZodType } from "zod";
import { getErrorCode, type ApiErrorCode } from "@/lib/api/client";
import {
  getFieldErrorMessage,
  getRequestErrorMessage,
} from "../_lib/errorMessages";

interface Options<Values extends FieldValues> {
  schema: ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  sendRequest(values: Values): Promise<unknown>;
  /** The one API error that is shown under a field. All others become `requestError`. */
  fieldError?: { code: ApiErrorCode; field: Path<Values>; message: string };
}

/** The shared schemas report translation keys, which this resolver replaces with messages. */
function createTranslatingResolver<Values extends FieldValues>(
  schema: ZodType<Values, Values>,
): Resolver<Values> {
  return async (...resolverArguments) => {
    const result = await zodResolver(schema)(...resolverArguments);
    for (const error of Object.values(result.errors) as FieldError[]) {
      const errorKey = error.message as AccountFieldProblem;
      error.message = getFieldErrorMessage(errorKey);
    }
    return result;
  };
}

export function useAccountForm<Values extends FieldValues>({
  schema,
  defaultValues,
  sendRequest,
  fieldError,
}: Options<Values>) {
  const { control, formState, getValues, handleSubmit, setError, setFocus } =
    useForm<Values>({
      defaultValues,
      resolver: createTranslatingResolver(schema),
    });
  const { errors, isSubmitting } = formState;

  async function submitValues(values: Values) {
    Keyboard.dismiss();
    try {
      await sendRequest(values);
    } catch (error) {
      if (fieldError?.code === getErrorCode(error)) {
        const { field, message } = fieldError;
        setError(field, { message }, { shouldFocus: true });
      } else {
        setError("root", { message: getRequestErrorMessage(error) });
      }
    }
  }

  function submitForm() {
    // The keyboard's return key stays enabled while the button is busy.
    if (!isSubmitting) void handleSubmit(submitValues)();
  }

  return {
    control,
    getValues,
    setFocus,
    isSubmitting,
    requestError: errors.root?.message,
    submitForm,
  };
}
