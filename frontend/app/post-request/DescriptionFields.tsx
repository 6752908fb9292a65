import { LIMITS } from "@incotro/domain/limits";
import { hasPhoneNumber } from "@incotro/domain/phone-masking";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { PhotoSlots } from "@/components/PhotoSlots";
import { Banner } from "@/components/ui/Banner";
import { Section } from "@/components/ui/Section";
import { TextField } from "@/components/ui/TextField";
import type { DraftForm } from "@/hooks/drafts";

interface DescriptionFieldsProps {
  form: DraftForm;
}

export function DescriptionFields({
  form: { draft, change, errorAt },
}: DescriptionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { make, model, road, direction } = draft.details;
  const photoError = errorAt("photos");

  return (
    <>
      <Section
        title={t("post.photos.title")}
        hint={t("post.photos.hint", { limit: LIMITS.photos })}
      >
        <PhotoSlots photos={draft.photos} onChange={(photos) => change({ photos })} />
        {photoError ? <Banner tone="danger" message={photoError} /> : null}
      </Section>
      <Section title={t("post.description.title")}>
        <TextField
          label={t("post.description.title")}
          hideLabel
          multiline
          placeholder={t("post.description.example")}
          hint={t("post.description.dictate")}
          limit={LIMITS.descriptionLength}
          value={draft.description}
          onChangeText={(description) => change({ description })}
          error={errorAt("description")}
        />
        {[draft.description, make, model, road, direction].some((typed) =>
          hasPhoneNumber(typed),
        ) && <Banner message={t("chat.numberHidden")} />}
      </Section>
    </>
  );
}
