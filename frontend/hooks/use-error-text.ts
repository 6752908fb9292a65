import { readFieldError, type FieldError } from "@incotro/domain/validation";
import { formatsFor } from "@incotro/locales/formats";
import { useTranslation } from "react-i18next";
import { errorCode, type ApiErrorCode } from "@/services/api-error";
import { useLanguage } from "@/store/preferences";

/** Gives the sentence for anything that was thrown, or for an error's bare code. */
export function useErrorText(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    const code = typeof error === "string" ? (error as ApiErrorCode) : errorCode(error);
    return t(`errors.${code}`);
  };
}

/** Gives the sentence to show beside a field. Forms hold a `FieldError` as a plain string. */
export function useFieldErrorText(): (error: string | undefined) => string | undefined {
  const { t } = useTranslation();
  const formats = formatsFor(useLanguage());
  return (error) => {
    if (error === undefined) return undefined;
    const { cause, limit = 0 } = readFieldError(error as FieldError);
    return t([`errors.field.${cause}`, "errors.field.invalid"], { limit: formats.number(limit) });
  };
}
