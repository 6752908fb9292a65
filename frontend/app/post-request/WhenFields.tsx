import { addDays } from "@incotro/domain/days";
import { LIMITS } from "@incotro/domain/limits";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DayField } from "@/components/DayField";
import { Banner } from "@/components/ui/Banner";
import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Row";
import { Section } from "@/components/ui/Section";
import { space } from "@/constants/theme";
import type { DraftForm } from "@/hooks/drafts";
import { useToday } from "@/hooks/use-today";
import { laterDay } from "@/utils/calendar-day";

/** Days from today. */
const SHORTCUTS = [
  { name: "today", first: 0, last: 0 },
  { name: "tomorrow", first: 1, last: 1 },
  { name: "week", first: 0, last: 7 },
] as const;

interface WhenFieldsProps {
  form: DraftForm;
}

export function WhenFields({ form: { draft, change, errorAt } }: WhenFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { dateFrom, dateTo } = draft;

  if (draft.type === "assistance") {
    return (
      <Section title={t("terms.when")}>
        <Banner
          tone="neutral"
          icon={Lock}
          title={t("terms.now")}
          message={t("post.when.nowHint", { hours: LIMITS.assistanceHours })}
        />
      </Section>
    );
  }

  return (
    <Section title={t("terms.when")} hint={t("post.when.hint")}>
      <Row wrap gap={space.sm}>
        {SHORTCUTS.map(({ name, first, last }) => {
          const days = { dateFrom: addDays(today, first), dateTo: addDays(today, last) };
          const selected = days.dateFrom === dateFrom && days.dateTo === dateTo;
          return (
            <Chip
              key={name}
              label={t(`post.when.${name}`)}
              selected={selected}
              onPress={() => change(days)}
            />
          );
        })}
      </Row>
      <DayField
        label={t("post.when.from")}
        value={dateFrom}
        error={errorAt("dateFrom")}
        onChange={(day) => change({ dateFrom: day, dateTo: laterDay(day, dateTo) })}
      />
      <DayField
        label={t("post.when.to")}
        value={dateTo}
        firstDay={dateFrom}
        error={errorAt("dateTo")}
        onChange={(day) => change({ dateTo: day })}
      />
    </Section>
  );
}
