import { formatsFor, type Formats } from "@incotro/locales/formats";
import { localeTag } from "@incotro/locales/locale-tags";
import { DateTime } from "luxon";
import { useTranslation } from "react-i18next";
import { useNow } from "@/hooks/use-now";
import { useLanguage } from "@/store/preferences";

/** The formats shared with the server, and those that need the device's clock and time zone. */
export interface ScreenFormats extends Formats {
  km: (distance: number) => string;
  kg: (weight: number) => string;
  /** The day on which an instant falls. */
  dayOf: (instant: string) => string;
  /** The same in full, for a record: "8 January 2027". */
  dateOf: (instant: string) => string;
  time: (instant: string) => string;
  /** Day and time. */
  moment: (instant: string) => string;
  /** "5 min ago". */
  age: (instant: string) => string;
}

export function useFormat(): ScreenFormats {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const formats = formatsFor(language);
  const local = (instant: string): DateTime =>
    DateTime.fromISO(instant, { locale: localeTag(language) });

  return {
    ...formats,
    km: (distance) => t("terms.km", { value: formats.number(Math.round(distance)) }),
    kg: (weight) => t("terms.kg", { value: formats.number(weight) }),
    dayOf: (instant) => formats.day(local(instant).toFormat("yyyy-MM-dd")),
    dateOf: (instant) => local(instant).toLocaleString(DateTime.DATE_FULL),
    time: (instant) => local(instant).toLocaleString(DateTime.TIME_24_SIMPLE),
    moment: (instant) =>
      local(instant).toLocaleString({ day: "numeric", month: "short", ...DateTime.TIME_24_SIMPLE }),
    age: (instant) => {
      const then = local(instant);
      const base = DateTime.fromMillis(now);
      const isFresh = base.diff(then).as("minutes") < 1;
      return (isFresh ? null : then.toRelative({ base, style: "short" })) ?? t("terms.justNow");
    },
  };
}
